//! The sheets of an admin's unfiltered workbook, which account for every balance and every number.

pub mod balances;
pub mod models;
pub mod queries;
pub mod sheets;
