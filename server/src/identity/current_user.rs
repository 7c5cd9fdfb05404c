//! Extractors that authenticate a request.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use uuid::Uuid;

use super::Role;
use crate::database::run_with_timeout;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// An active user with a valid session. It is read from the database on every request, so a
/// revocation, deactivation or role change takes effect immediately.
#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub role: Role,
    pub session_id: Uuid,
}

/// A [`CurrentUser`] whose role is admin.
#[derive(Clone, Copy, Debug)]
pub struct AdminUser(pub CurrentUser);

impl CurrentUser {
    pub fn is_admin(&self) -> bool {
        self.role == Role::Admin
    }

    pub async fn from_access_token(state: &AppState, access_token: &str) -> ApiResult<Self> {
        let session_id = state
            .signing_keys
            .verify_access_token(access_token, state.clock.now())?;
        Self::from_session(state, session_id).await
    }

    pub async fn from_session(state: &AppState, session_id: Uuid) -> ApiResult<Self> {
        let query = sqlx::query!(
            r#"SELECT user_id, role AS "role: Role", active,
                      revoked_at IS NOT NULL AS "is_revoked!",
                      expires_at <= $2 AS "is_expired!"
               FROM sessions JOIN users ON users.id = sessions.user_id
               WHERE sessions.id = $1"#,
            session_id,
            state.clock.now(),
        );
        // File transfers and WebSockets are outside the timeout that covers other requests.
        let session = run_with_timeout(
            state.config.request_timeout,
            query.fetch_optional(&state.get_pool()),
        )
        .await?
        .ok_or(ApiError::SessionExpired)?;

        if !session.active {
            return Err(ApiError::Deactivated);
        }
        if session.is_revoked {
            return Err(ApiError::SessionRevoked);
        }
        if session.is_expired {
            return Err(ApiError::SessionExpired);
        }
        Ok(Self {
            id: session.user_id,
            role: session.role,
            session_id,
        })
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let access_token = get_bearer_token(parts).ok_or(ApiError::Unauthorized)?;
        Self::from_access_token(state, access_token).await
    }
}

impl FromRequestParts<AppState> for AdminUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = CurrentUser::from_request_parts(parts, state).await?;
        if !user.is_admin() {
            return Err(ApiError::Forbidden);
        }
        Ok(Self(user))
    }
}

fn get_bearer_token(parts: &Parts) -> Option<&str> {
    let authorization = parts.headers.get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = authorization.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}
