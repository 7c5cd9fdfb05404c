mod due_dates;
mod editing;
pub mod fixtures;
mod resolution;
