mod detail;
mod list;
mod mutations;

pub use detail::*;
pub use list::*;
pub use mutations::*;

use sqlx::{Postgres, QueryBuilder};

use super::values::TransactionValues;

/// Starts a query for `Transaction` rows. The caller appends the SQL after `FROM transactions`.
pub fn build_select_query() -> QueryBuilder<Postgres> {
    let mut query = build_select_list();
    query.push(" FROM transactions");
    query
}

fn build_select_list() -> QueryBuilder<Postgres> {
    let columns = TransactionValues::format_columns();
    // `users` is small enough to be scanned, and `LIMIT 1` ends each scan at its match.
    QueryBuilder::new(format!(
        "SELECT id, number, client_id, {columns}, currency, currency_exponent, status, version,
            created_by, reviewed_by, reviewed_at, review_note, submitted_at, created_at, updated_at,
            attachment_count, import_id, money_account_id,
            (SELECT display_name FROM users WHERE users.id = created_by LIMIT 1) AS created_by_name"
    ))
}
