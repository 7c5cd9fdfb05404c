mod access;
mod allocations;
mod balance_model;
mod balances;
mod export;
mod fee_changes;
pub mod fixtures;
mod records;
