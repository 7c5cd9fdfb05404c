use std::cmp::Reverse;

use chrono::NaiveDate;
use sqlx::PgConnection;

use super::select_transactions;
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::Transaction;
use crate::ledger::transactions::search::SearchTerm;

/// Returns one page of the transactions that match `filter`, latest date first.
///
/// A search term that is also an amount takes two queries, because an `OR` of both conditions
/// cannot read the amount index in order.
pub async fn list_transactions(
    connection: &mut PgConnection,
    filter: &TransactionFilter,
    page: PageRequest,
) -> sqlx::Result<Page<Transaction>> {
    let mut rows = Vec::new();
    let mut from = filter.parameters.from;
    let mut text_term = filter.search_term.clone();
    if let Some(amount) = text_term.amount_hundredths.take() {
        let amount_term = SearchTerm {
            amount_hundredths: Some(amount),
            ..SearchTerm::default()
        };
        rows = fetch_rows(connection, filter, &amount_term, from, page).await?;
        // If these rows fill the page, a text match with an earlier date cannot be on it.
        from = rows
            .get(usize::from(page.limit))
            .map(|row| row.date)
            .or(from);
    }
    rows.extend(fetch_rows(connection, filter, &text_term, from, page).await?);
    rows.sort_by_key(|row| Reverse(get_cursor(row)));
    rows.dedup_by_key(|row| row.id);
    Ok(page.build_page(rows, get_cursor))
}

fn get_cursor(transaction: &Transaction) -> Cursor {
    Cursor {
        date: transaction.date,
        timestamp: transaction.created_at,
        id: transaction.id,
    }
}

/// PostgreSQL plans this statement for each call's values, which removes the unused conditions.
async fn fetch_rows(
    connection: &mut PgConnection,
    filter: &TransactionFilter,
    search_term: &SearchTerm,
    from: Option<NaiveDate>,
    page: PageRequest,
) -> sqlx::Result<Vec<Transaction>> {
    let parameters = &filter.parameters;
    select_transactions!(
        r#"WHERE ($1::uuid IS NULL OR (created_by = $1 AND status <> 'deleted'))
            AND (status = $2 OR ($2 IS NULL AND status <> 'deleted'))
            AND ($3::date IS NULL OR date >= $3)
            AND ($4::date IS NULL OR date <= $4)
            AND ($5::uuid IS NULL OR category_id = $5)
            AND ($6::transaction_type IS NULL OR type = $6)
            AND ($7::uuid IS NULL OR payment_method_id = $7)
            AND ($8::uuid IS NULL OR created_by = $8)
            AND ($9::text IS NULL OR currency = $9)
            AND ($10::text IS NULL OR number = $11 OR CASE
                -- This term has no trigram, so the search index would be read in full.
                -- A different collation rules that index out.
                WHEN char_length($10) < 3 AND $11 IS NULL
                    THEN search_text LIKE build_search_pattern($10) COLLATE "POSIX"
                ELSE search_text LIKE build_search_pattern($10)
            END)
            AND ($12::bigint IS NULL OR amount_hundredths = $12)
            AND ($13::date IS NULL OR (date, created_at, id) < ($13, $14, $15))
        ORDER BY date DESC, created_at DESC, id DESC
        LIMIT $16"#,
        filter.creator_restriction,
        parameters.status as _,
        from,
        parameters.to,
        parameters.category,
        parameters.r#type as _,
        parameters.payment_method,
        parameters.created_by,
        parameters.currency,
        search_term.text,
        search_term.number,
        search_term.amount_hundredths,
        page.cursor.map(|cursor| cursor.date),
        page.cursor.map(|cursor| cursor.timestamp),
        page.cursor.map(|cursor| cursor.id),
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await
}
