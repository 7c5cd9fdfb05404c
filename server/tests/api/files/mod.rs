mod attachment_removal;
mod csv_export;
pub mod fixtures;
mod media;
mod thumbnails;
mod uploads;
mod workbook_export;
