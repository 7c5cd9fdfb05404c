use sqlx::PgExecutor;

use super::select_transactions;
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::Transaction;

/// Returns one page of the transactions that match `filter`, latest date first.
pub async fn list_transactions(
    executor: impl PgExecutor<'_>,
    filter: &TransactionFilter,
    page: PageRequest,
) -> sqlx::Result<Page<Transaction>> {
    let TransactionFilter {
        parameters,
        search_term,
        creator_restriction,
    } = filter;
    let rows = select_transactions!(
        "WHERE ($1::uuid IS NULL OR (created_by = $1 AND status <> 'deleted'))
            AND (status = $2 OR ($2 IS NULL AND status <> 'deleted'))
            AND ($3::date IS NULL OR date >= $3)
            AND ($4::date IS NULL OR date <= $4)
            AND ($5::uuid IS NULL OR category_id = $5)
            AND ($6::transaction_type IS NULL OR type = $6)
            AND ($7::uuid IS NULL OR payment_method_id = $7)
            AND ($8::uuid IS NULL OR created_by = $8)
            AND ($9::text IS NULL OR currency = $9)
            AND ($10::text IS NULL
                OR search_text LIKE build_search_pattern($10)
                OR number = $11
                OR (amount_minor = $12::bigint AND currency_exponent = 2)
                OR (amount_minor = $13::bigint AND currency_exponent = 0))
            AND ($14::date IS NULL OR (date, created_at, id) < ($14, $15, $16))
        ORDER BY date DESC, created_at DESC, id DESC
        LIMIT $17",
        *creator_restriction,
        parameters.status as _,
        parameters.from,
        parameters.to,
        parameters.category,
        parameters.r#type as _,
        parameters.payment_method,
        parameters.created_by,
        parameters.currency,
        search_term.text,
        search_term.number,
        search_term.amount_hundredths,
        search_term.amount_units,
        page.cursor.map(|cursor| cursor.date),
        page.cursor.map(|cursor| cursor.timestamp),
        page.cursor.map(|cursor| cursor.id),
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |transaction| Cursor {
        date: transaction.date,
        timestamp: transaction.created_at,
        id: transaction.id,
    }))
}
