//! The privacy policy and the terms of use, rendered from `templates/legal/`.

use askama::Template;
use axum::extract::State;
use axum::http::header::CONTENT_SECURITY_POLICY;
use axum::response::{Html, IntoResponse, Response};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::{ApiError, ApiResult};
use crate::extract::Query;
use crate::ledger::settings::queries::load_settings;
use crate::state::AppState;

/// Permits the inline style sheet. The pages are public and static, so they may be framed.
const PAGE_SECURITY_POLICY: &str = "default-src 'none'; style-src 'unsafe-inline'";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum Theme {
    Light,
    Dark,
}

#[derive(Deserialize, IntoParams)]
struct PageQuery {
    /// Defaults to light.
    #[param(inline, nullable = false)]
    theme: Option<Theme>,
}

struct PageContext {
    title: &'static str,
    school_name: String,
    support_email: String,
    theme_class: &'static str,
}

#[derive(Template)]
#[template(path = "legal/privacy.html")]
struct PrivacyPolicy {
    page: PageContext,
}

#[derive(Template)]
#[template(path = "legal/terms.html")]
struct TermsOfUse {
    page: PageContext,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_privacy_policy))
        .routes(routes!(get_terms_of_use))
}

#[utoipa::path(
    get,
    path = "/legal/privacy",
    tag = "legal",
    security(()),
    params(PageQuery),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_privacy_policy(
    State(state): State<AppState>,
    Query(query): Query<PageQuery>,
) -> ApiResult<Response> {
    let page = load_page_context(&state, "Privacy policy", query).await?;
    render_page(&PrivacyPolicy { page })
}

#[utoipa::path(
    get,
    path = "/legal/terms",
    tag = "legal",
    security(()),
    params(PageQuery),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_terms_of_use(
    State(state): State<AppState>,
    Query(query): Query<PageQuery>,
) -> ApiResult<Response> {
    let page = load_page_context(&state, "Terms of use", query).await?;
    render_page(&TermsOfUse { page })
}

async fn load_page_context(
    state: &AppState,
    title: &'static str,
    query: PageQuery,
) -> ApiResult<PageContext> {
    Ok(PageContext {
        title,
        school_name: load_settings(&state.get_pool()).await?.school_name,
        support_email: state.config.support_email.email.to_string(),
        theme_class: match query.theme {
            Some(Theme::Light) | None => "light",
            Some(Theme::Dark) => "dark",
        },
    })
}

fn render_page(template: &impl Template) -> ApiResult<Response> {
    let html = template.render().map_err(ApiError::internal)?;
    let headers = [(CONTENT_SECURITY_POLICY, PAGE_SECURITY_POLICY)];
    Ok((headers, Html(html)).into_response())
}
