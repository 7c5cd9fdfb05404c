//! Integration tests, in one binary so that they link once. Each test has its own database.

mod balances;
mod faults;
mod files;
mod identity;
mod imports;
mod ledger;
mod legal;
mod live;
mod live_records;
mod mail;
mod mail_tls;
mod openapi;
mod operation;
mod released_data;
mod support;
