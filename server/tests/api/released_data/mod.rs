//! Opens the data that release 1.0.0 wrote, after the current migrations.
//! `tests/released/README.md` describes that data.

mod balances;
mod fixtures;
mod identity;
mod ledger;
