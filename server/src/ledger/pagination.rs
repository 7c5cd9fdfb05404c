//! Keyset pagination. A cursor encodes the sort key of the previous page's last row.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::{Postgres, QueryBuilder};
use utoipa::IntoParams;
use uuid::Uuid;

use super::dates::check_query_date;
use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: i64 = 50;
const MAX_LIMIT: u16 = 100;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParameters {
    /// The `next_cursor` of the previous page.
    cursor: Option<String>,
    /// The page size, 50 by default.
    #[param(minimum = 1, maximum = 100)]
    limit: Option<i64>,
}

#[derive(Clone, Copy, Debug)]
pub struct Cursor {
    pub date: NaiveDate,
    pub timestamp: DateTime<Utc>,
    pub id: Uuid,
}

#[derive(Clone, Copy, Debug)]
pub struct PageRequest {
    pub cursor: Option<Cursor>,
    pub limit: u16,
}

pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<Cursor>,
}

impl PageParameters {
    pub fn parse(self) -> ApiResult<PageRequest> {
        let limit = parse_limit(self.limit.unwrap_or(DEFAULT_LIMIT))?;
        let cursor = self.cursor.as_deref().map(Cursor::decode).transpose()?;
        Ok(PageRequest { cursor, limit })
    }
}

fn parse_limit(limit: i64) -> ApiResult<u16> {
    match u16::try_from(limit) {
        Ok(valid_limit @ 1..=MAX_LIMIT) => Ok(valid_limit),
        _ => {
            let message = format!("limit must be from 1 to {MAX_LIMIT}, got {limit}");
            Err(ApiError::invalid_value("limit", message))
        }
    }
}

impl PageRequest {
    /// Appends the `LIMIT` clause. The extra row shows whether another page follows.
    ///
    /// The count is a literal, because PostgreSQL would plan each execution of a bound one.
    pub fn push_limit(self, query: &mut QueryBuilder<Postgres>) {
        query.push(" LIMIT ").push(self.limit + 1);
    }

    pub fn build_page<T>(self, mut rows: Vec<T>, get_cursor: impl Fn(&T) -> Cursor) -> Page<T> {
        let has_next_page = rows.len() > usize::from(self.limit);
        rows.truncate(usize::from(self.limit));
        let next_cursor = rows.last().filter(|_| has_next_page).map(get_cursor);
        Page {
            items: rows,
            next_cursor,
        }
    }
}

impl Cursor {
    pub fn encode(self) -> String {
        URL_SAFE_NO_PAD.encode(serde_json::json!([self.date, self.timestamp, self.id]).to_string())
    }

    fn decode(text: &str) -> ApiResult<Self> {
        let (date, timestamp, id): (NaiveDate, DateTime<Utc>, Uuid) = URL_SAFE_NO_PAD
            .decode(text)
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok())
            .ok_or_else(|| {
                let message = "cursor must be the next_cursor of a previous page";
                ApiError::invalid_value("cursor", message)
            })?;
        check_query_date("cursor", date)?;
        check_query_date("cursor", timestamp.date_naive())?;
        Ok(Self {
            date,
            timestamp,
            id,
        })
    }
}
