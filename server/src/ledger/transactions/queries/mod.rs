mod detail;
mod list;
mod mutations;

pub use detail::*;
pub use list::*;
pub use mutations::*;

/// `sqlx::query_as!` for `Transaction` rows. `$clauses` is the SQL after `FROM transactions`.
///
/// `users` is small enough to be scanned, and `LIMIT 1` ends each scan at its match.
macro_rules! select_transactions {
    ($clauses:literal, $($argument:tt)*) => {
        sqlx::query_as!(
            $crate::ledger::transactions::models::Transaction,
            r#"SELECT id, number, client_id, type AS "type: _", amount_minor, currency,
                currency_exponent, date, category_id, payment_method_id, description,
                status AS "status: _", version, created_by, reviewed_by, reviewed_at, review_note,
                submitted_at, created_at, updated_at, attachment_count,
                (SELECT display_name FROM users WHERE users.id = created_by LIMIT 1)
                    AS "created_by_name!"
            FROM transactions "# + $clauses,
            $($argument)*
        )
    };
}

pub(crate) use select_transactions;
