//! The `/live` WebSocket.

use std::convert::Infallible;
use std::time::Duration;

use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, interval_at, timeout};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::hub::LiveEvent;
use super::messages::{LiveAuthentication, LiveMessage};
use super::socket_limits::SocketGroup;
use crate::error::{ApiError, ApiResult};
use crate::identity::CurrentUser;
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Shorter than the 60 seconds after which reverse proxies close an idle connection.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const MAX_CLIENT_MESSAGE_BYTES: usize = 4096;

/// The WebSocket close code that ends a connection.
struct CloseCode(u16);

impl CloseCode {
    const GOING_AWAY: Self = Self(close_code::AWAY);
    const TRY_AGAIN_LATER: Self = Self(close_code::AGAIN);
    const UNAUTHORIZED: Self = Self(4401);
}

impl From<ApiError> for CloseCode {
    fn from(error: ApiError) -> Self {
        if error.get_status().is_server_error() {
            Self::TRY_AGAIN_LATER
        } else {
            Self::UNAUTHORIZED
        }
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Opens a WebSocket that reports which data changed.
///
/// The client first sends a `LiveAuthentication` frame, so that the token is not in the URL,
/// and then receives `LiveMessage` frames. Close code 4401 means that the token was rejected or
/// the session ended.
#[utoipa::path(
    get,
    path = "/live",
    tag = "live updates",
    security(()),
    responses((status = SWITCHING_PROTOCOLS)),
)]
async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?
        .read_buffer_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_message_size(MAX_CLIENT_MESSAGE_BYTES);
    let tasks = state.tasks.clone();
    Ok(upgrade.on_upgrade(move |socket| tasks.track_future(run_socket(state, socket))))
}

async fn run_socket(state: AppState, mut socket: WebSocket) {
    let CloseCode(code) = tokio::select! {
        Err(code) = serve_socket(&state, &mut socket) => code,
        () = state.shutdown.cancelled() => CloseCode::GOING_AWAY,
    };
    let frame = CloseFrame {
        code,
        reason: "".into(),
    };
    // Sending fails if the client has already disconnected.
    send_frame(&mut socket, Message::Close(Some(frame)))
        .await
        .ok();
}

async fn serve_socket(state: &AppState, socket: &mut WebSocket) -> Result<Infallible, CloseCode> {
    let (viewer, events) = state
        .socket_limits
        .acquire_slot(SocketGroup::Unauthenticated)
        .run_until_evicted(authenticate_socket(state, socket))
        .await
        .ok_or(CloseCode::TRY_AGAIN_LATER)??;
    state
        .socket_limits
        .acquire_slot(SocketGroup::User(viewer.id))
        .run_until_evicted(forward_events(state, socket, viewer, events))
        .await
        .ok_or(CloseCode::TRY_AGAIN_LATER)?
}

async fn authenticate_socket(
    state: &AppState,
    socket: &mut WebSocket,
) -> Result<(CurrentUser, Receiver<LiveEvent>), CloseCode> {
    let access_token = receive_access_token(socket)
        .await
        .ok_or(CloseCode::UNAUTHORIZED)?;
    // Subscribing before the session is read ensures that no revocation is missed.
    let events = state.live_hub.subscribe();
    let viewer = CurrentUser::from_access_token(state, &access_token).await?;
    Ok((viewer, events))
}

async fn forward_events(
    state: &AppState,
    socket: &mut WebSocket,
    mut viewer: CurrentUser,
    mut events: Receiver<LiveEvent>,
) -> Result<Infallible, CloseCode> {
    send_message(socket, state.live_hub.build_ready_message(viewer)).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    loop {
        tokio::select! {
            event = events.recv() => {
                // An error means that this receiver lagged and skipped events.
                let event = event.unwrap_or(LiveEvent::Gap);
                forward_event(state, socket, &mut viewer, event).await?;
            }
            _ = heartbeat.tick() => {
                // The expiry of a session causes no notification.
                viewer = CurrentUser::from_session(state, viewer.session_id).await?;
                send_frame(socket, Message::Ping(Bytes::new())).await?;
            }
            frame = socket.recv() => {
                if !matches!(frame, Some(Ok(_))) {
                    return Err(CloseCode::GOING_AWAY);
                }
            }
        }
    }
}

async fn forward_event(
    state: &AppState,
    socket: &mut WebSocket,
    viewer: &mut CurrentUser,
    event: LiveEvent,
) -> Result<(), CloseCode> {
    if event.affects_access(*viewer) {
        *viewer = CurrentUser::from_session(state, viewer.session_id).await?;
    }
    match event.build_message(*viewer) {
        Some(message) => send_message(socket, message).await,
        None => Ok(()),
    }
}

async fn receive_access_token(socket: &mut WebSocket) -> Option<String> {
    let frame = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await;
    let Ok(Some(Ok(Message::Text(text)))) = frame else {
        return None;
    };
    let authentication: LiveAuthentication = serde_json::from_str(&text).ok()?;
    Some(authentication.access_token)
}

async fn send_message(socket: &mut WebSocket, message: LiveMessage) -> Result<(), CloseCode> {
    let text = serde_json::json!(message).to_string();
    send_frame(socket, Message::text(text)).await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseCode> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseCode::GOING_AWAY),
    }
}
