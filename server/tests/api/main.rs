//! Integration tests, in one binary so that they link once. Each test has its own database.

mod accounts;
mod faults;
mod files;
mod ledger;
mod legal;
mod live;
mod mail;
mod openapi;
mod operation;
mod support;
