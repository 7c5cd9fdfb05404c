//! Pure functions from a file's bytes to cells, columns, dates and amounts.

pub mod amounts;
mod column_proposal;
pub mod columns;
pub mod currency;
pub mod dates;
mod delimited;
pub mod file;
pub mod header;
pub mod sections;
pub mod sheet;
pub mod table;
pub mod total_rows;
pub mod vocabulary;
pub mod words;
mod workbook;
mod workbook_limits;
