//! The filter that lists, totals and exports share, and the access rule for reads.

use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::{Encode, PgExecutor, Postgres, QueryBuilder, Type};
use utoipa::IntoParams;
use uuid::Uuid;

use super::models::{TransactionStatus, TransactionType};
use super::search::{SearchTerm, load_search_term};
use crate::error::ApiResult;
use crate::identity::CurrentUser;
use crate::ledger::currencies::parse_currency;
use crate::ledger::dates::check_query_date;
use crate::ledger::periods::DateRange;
use crate::validation::parse_optional_text;

const MAX_QUERY_LENGTH: usize = 200;

/// Only an admin can delete another user's transaction.
const DELETED_BY_ADMIN_CONDITION: &str = "EXISTS (
    SELECT FROM status_events
    WHERE transaction_id = transactions.id AND to_status = 'deleted' AND actor_id <> created_by
)";

/// Returns the only creator whose transactions `user` can access, or `None` for an admin.
pub fn get_creator_restriction(user: &CurrentUser) -> Option<Uuid> {
    (!user.is_admin()).then_some(user.id)
}

pub fn can_access_transaction(user: &CurrentUser, created_by: Uuid) -> bool {
    get_creator_restriction(user).is_none_or(|creator_id| creator_id == created_by)
}

#[derive(Clone, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FilterParameters {
    /// Words that are each part of the description, the category's name or a student's name
    /// (ignoring case and accents), an amount, or `#` and a number.
    #[param(max_length = 200)]
    pub q: Option<String>,
    /// The first date to include.
    pub from: Option<NaiveDate>,
    /// The last date to include.
    pub to: Option<NaiveDate>,
    pub category: Option<Uuid>,
    pub r#type: Option<TransactionType>,
    /// A deleted transaction is included only for `deleted` or a search for its number, and for
    /// staff only if an admin deleted it.
    pub status: Option<TransactionStatus>,
    pub payment_method: Option<Uuid>,
    pub created_by: Option<Uuid>,
    /// A student in `allocations`.
    pub student: Option<Uuid>,
    pub currency: Option<String>,
}

/// A selection among the transactions that one user can read.
#[derive(Clone)]
pub struct TransactionFilter {
    conditions: Conditions,
    creator_restriction: Option<Uuid>,
}

#[derive(Clone, Default)]
struct Conditions {
    status: Option<TransactionStatus>,
    from: Option<NaiveDate>,
    to: Option<NaiveDate>,
    r#type: Option<TransactionType>,
    category_id: Option<Uuid>,
    payment_method_id: Option<Uuid>,
    currency: Option<String>,
    created_by: Option<Uuid>,
    student_id: Option<Uuid>,
    excluded_creator: Option<Uuid>,
    search_term: Option<SearchTerm>,
}

impl TransactionFilter {
    /// Selects every transaction that `user` can read, except the deleted ones.
    pub fn new(user: &CurrentUser) -> Self {
        Self {
            conditions: Conditions::default(),
            creator_restriction: get_creator_restriction(user),
        }
    }

    pub async fn parse(
        executor: impl PgExecutor<'_>,
        user: &CurrentUser,
        parameters: FilterParameters,
    ) -> ApiResult<Self> {
        if let Some(from) = parameters.from {
            check_query_date("from", from)?;
        }
        if let Some(to) = parameters.to {
            check_query_date("to", to)?;
        }
        if let Some(code) = &parameters.currency {
            parse_currency(code)?;
        }
        let query = parse_optional_text("q", parameters.q.as_deref(), MAX_QUERY_LENGTH)?;
        let search_term = match query {
            Some(query) => Some(load_search_term(executor, &query).await?),
            None => None,
        };
        let conditions = Conditions {
            status: parameters.status,
            from: parameters.from,
            to: parameters.to,
            r#type: parameters.r#type,
            category_id: parameters.category,
            payment_method_id: parameters.payment_method,
            currency: parameters.currency,
            created_by: parameters.created_by,
            student_id: parameters.student,
            excluded_creator: None,
            search_term,
        };
        Ok(Self {
            conditions,
            ..Self::new(user)
        })
    }

    pub fn with_status(mut self, status: TransactionStatus) -> Self {
        self.conditions.status = Some(status);
        self
    }

    pub fn with_date_range(mut self, range: DateRange) -> Self {
        self.conditions.from = Some(range.from);
        self.conditions.to = Some(range.to);
        self
    }

    pub fn with_currency(mut self, currency: &str) -> Self {
        self.conditions.currency = Some(currency.to_owned());
        self
    }

    pub fn with_creator(mut self, created_by: Option<Uuid>) -> Self {
        self.conditions.created_by = created_by;
        self
    }

    pub fn without_creator(mut self, user_id: Uuid) -> Self {
        self.conditions.excluded_creator = Some(user_id);
        self
    }

    pub fn get_search_term(&self) -> Option<&SearchTerm> {
        self.conditions.search_term.as_ref()
    }

    /// Appends a `WHERE` clause on `transactions` that contains only the conditions in use.
    pub fn push_where_clause(&self, query: &mut QueryBuilder<Postgres>) {
        self.push_where_clause_without_search(query);
        if let Some(search_term) = self.get_search_term() {
            query.push(" AND ");
            search_term.push_condition(query);
        }
    }

    /// Selects the candidates for a search. The caller must apply the search term to them.
    pub fn push_where_clause_without_search(&self, query: &mut QueryBuilder<Postgres>) {
        let conditions = &self.conditions;
        query.push(" WHERE ");
        self.push_status_condition(query);
        push_condition(query, "created_by =", self.creator_restriction);
        push_condition(query, "date >=", conditions.from);
        push_condition(query, "date <=", conditions.to);
        push_condition(query, "type =", conditions.r#type);
        push_condition(query, "category_id =", conditions.category_id);
        push_condition(query, "payment_method_id =", conditions.payment_method_id);
        push_condition(query, "currency =", conditions.currency.as_ref());
        push_condition(query, "created_by =", conditions.created_by);
        push_condition(query, "created_by <>", conditions.excluded_creator);
        if let Some(student_id) = conditions.student_id {
            query.push(" AND id IN (SELECT transaction_id FROM allocations WHERE student_id = ");
            query.push_bind(student_id).push(")");
        }
    }

    fn push_status_condition(&self, query: &mut QueryBuilder<Postgres>) {
        let status = self.conditions.status;
        let searched_number = self.get_search_term().and_then(|term| term.number);
        query.push("(").push(get_status_condition(status));
        if let (None, Some(number)) = (status, searched_number) {
            query.push(" OR number = ").push_bind(number);
        }
        query.push(")");
        let can_match_deleted =
            status == Some(TransactionStatus::Deleted) || searched_number.is_some();
        if can_match_deleted && self.creator_restriction.is_some() {
            query.push(format_args!(
                " AND (status <> 'deleted' OR {DELETED_BY_ADMIN_CONDITION})"
            ));
        }
    }
}

/// The status is a literal, because a reusable plan cannot match a parameter to a partial index.
fn get_status_condition(status: Option<TransactionStatus>) -> &'static str {
    match status {
        None => "status <> 'deleted'",
        Some(TransactionStatus::Draft) => "status = 'draft'",
        Some(TransactionStatus::Pending) => "status = 'pending'",
        Some(TransactionStatus::Approved) => "status = 'approved'",
        Some(TransactionStatus::Rejected) => "status = 'rejected'",
        Some(TransactionStatus::Deleted) => "status = 'deleted'",
    }
}

fn push_condition<'a>(
    query: &mut QueryBuilder<Postgres>,
    comparison: &'static str,
    value: Option<impl Encode<'a, Postgres> + Type<Postgres>>,
) {
    if let Some(value) = value {
        query.push(format_args!(" AND {comparison} "));
        query.push_bind(value);
    }
}
