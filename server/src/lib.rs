//! The Ledgerline HTTP API.
