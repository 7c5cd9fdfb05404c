mod accounts;
mod assignment;
mod checks;
pub mod fixtures;
mod invariants;
mod lines;
mod settlements;
mod setup;
mod transfers;
