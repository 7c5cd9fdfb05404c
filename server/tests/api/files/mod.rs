mod attachment_removal;
mod csv_export;
pub mod fixtures;
mod media;
mod sweep;
mod thumbnails;
mod uploads;
pub mod workbook_export;
