//! The status rules, as pure functions.

use super::models::TransactionStatus::{self, Approved, Deleted, Draft, Pending, Rejected};
use crate::error::{ApiError, ApiResult};
use crate::identity::Role;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Action {
    /// A change to the fields or to the attachments.
    Edit,
    Submit,
    Withdraw,
    Approve,
    Reject,
    Delete,
}

#[derive(Clone, Copy, Debug)]
pub struct TransitionContext {
    pub status: TransactionStatus,
    pub actor_role: Role,
    pub actor_is_creator: bool,
    pub creator_is_active: bool,
}

pub fn get_initial_status(creator_role: Role, is_draft: bool) -> TransactionStatus {
    if is_draft {
        Draft
    } else {
        get_submitted_status(creator_role)
    }
}

/// Returns the status that `action` leads to, or the reason to reject it.
pub fn get_next_status(action: Action, context: TransitionContext) -> ApiResult<TransactionStatus> {
    check_permission(action, context)?;
    match (action, context.status) {
        (Action::Edit, Draft | Rejected) | (Action::Withdraw, Pending) => Ok(Draft),
        (Action::Submit, Draft) => Ok(get_submitted_status(context.actor_role)),
        (Action::Approve, Pending) => Ok(Approved),
        (Action::Reject, Pending) => Ok(Rejected),
        (Action::Delete, Draft | Rejected | Approved) => Ok(Deleted),
        _ => Err(ApiError::StatusConflict),
    }
}

fn get_submitted_status(creator_role: Role) -> TransactionStatus {
    match creator_role {
        Role::Admin => Approved,
        Role::Staff => Pending,
    }
}

fn check_permission(action: Action, context: TransitionContext) -> ApiResult<()> {
    let is_admin = context.actor_role == Role::Admin;
    let is_permitted = match action {
        Action::Edit | Action::Submit | Action::Withdraw => context.actor_is_creator,
        Action::Approve | Action::Reject if is_admin && context.actor_is_creator => {
            return Err(ApiError::OwnTransaction);
        }
        Action::Approve | Action::Reject => is_admin,
        Action::Delete => match context.status {
            Approved => is_admin,
            Draft | Rejected if context.creator_is_active => context.actor_is_creator,
            _ => is_admin || context.actor_is_creator,
        },
    };
    if is_permitted {
        Ok(())
    } else {
        Err(ApiError::Forbidden)
    }
}
