//! The filters that the list and the export share, and the access rule for reads.

use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::models::{TransactionStatus, TransactionType};
use super::search::{SearchTerm, parse_search_term};
use crate::error::ApiResult;
use crate::identity::CurrentUser;
use crate::ledger::currencies::parse_currency;
use crate::ledger::dates::check_query_date;
use crate::validation::parse_optional_text;

const MAX_QUERY_LENGTH: usize = 200;

/// Returns the only creator whose transactions `user` can access, or `None` for an admin.
pub fn get_creator_restriction(user: &CurrentUser) -> Option<Uuid> {
    (!user.is_admin()).then_some(user.id)
}

pub fn can_access_transaction(user: &CurrentUser, created_by: Uuid) -> bool {
    get_creator_restriction(user).is_none_or(|creator_id| creator_id == created_by)
}

#[derive(Clone, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FilterParameters {
    /// Matches part of a description (ignoring case and accents), an amount, or `#` and a number.
    #[param(max_length = 200)]
    pub q: Option<String>,
    /// The first date to include.
    pub from: Option<NaiveDate>,
    /// The last date to include.
    pub to: Option<NaiveDate>,
    pub category: Option<Uuid>,
    pub r#type: Option<TransactionType>,
    /// Deleted transactions are included only when an admin asks for that status.
    pub status: Option<TransactionStatus>,
    pub payment_method: Option<Uuid>,
    pub created_by: Option<Uuid>,
    pub currency: Option<String>,
}

/// Validated parameters, limited to the transactions that one user can read.
#[derive(Clone)]
pub struct TransactionFilter {
    pub(super) parameters: FilterParameters,
    pub(super) search_term: SearchTerm,
    pub(super) creator_restriction: Option<Uuid>,
}

impl TransactionFilter {
    pub fn new(user: &CurrentUser, parameters: FilterParameters) -> ApiResult<Self> {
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
        Ok(Self {
            parameters,
            search_term: query.as_deref().map(parse_search_term).unwrap_or_default(),
            creator_restriction: get_creator_restriction(user),
        })
    }
}
