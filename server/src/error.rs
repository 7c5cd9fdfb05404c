//! The error type of every handler, and its JSON shape.

use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::{Deserialize, Serialize};
use tokio::time::error::Elapsed;
use utoipa::ToSchema;

use crate::database;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    InvalidCredentials,
    SessionExpired,
    SessionRevoked,
    Deactivated,
    Forbidden,
    OwnTransaction,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    StatusConflict,
    VersionConflict,
    StaleState,
    InvitationAccepted,
    UserActive,
    BodyTooLarge,
    FileTooLarge,
    ReceiptMissing,
    UnsupportedMediaType,
    InvalidValue,
    AmountOutOfRange,
    DateInFuture,
    DateTooEarly,
    CurrencyMismatch,
    CategoryTypeMismatch,
    CategoryArchived,
    PaymentMethodArchived,
    TooManyAttachments,
    TooManyStudents,
    UnknownStudent,
    StudentArchived,
    EnrollmentCurrencyOutdated,
    PeriodClosed,
    AlreadyRecurring,
    NameTaken,
    EmailTaken,
    DisplayNameTaken,
    DisplayNameUnreadable,
    LastCategory,
    LastPaymentMethod,
    LastAdmin,
    BalancesNotSetUp,
    DateBeforeBalancesStart,
    MoneyAccountArchived,
    MoneyAccountNotEmpty,
    MoneyAccountInUse,
    DifferenceNotRecordable,
    InvalidCode,
    IncorrectPassword,
    InvalidPasskey,
    ImportNotSpreadsheet,
    ImportWorkbookFormat,
    ImportProtected,
    ImportEncoding,
    ImportDamaged,
    ImportUnclosedQuote,
    ImportEmpty,
    ImportUnpackedTooLarge,
    ImportTooManyRows,
    ImportTooManyColumns,
    ImportHasQuestions,
    RateLimited,
    InternalError,
    ServiceUnavailable,
    StorageUnavailable,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// A technical description. The app shows its own text for `code`.
    pub message: String,
    /// The input that failed validation.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
    /// The cause of a `stale_state` error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub conflict: Option<Conflict>,
}

/// A change that the client had not seen when it sent its write.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct Conflict {
    pub field: String,
    /// Has the JSON type of the field.
    pub current_value: serde_json::Value,
    /// `null` if the author of the change is not recorded.
    #[schema(required)]
    pub changed_by_name: Option<String>,
}

/// The `Display` text is sent to the client. The cause of a server error is only logged.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    MalformedRequest(String),
    #[error("the access token is missing, invalid or expired")]
    Unauthorized,
    #[error("the credentials are invalid")]
    InvalidCredentials,
    #[error("the session has expired")]
    SessionExpired,
    #[error("the session was revoked")]
    SessionRevoked,
    #[error("the user is deactivated")]
    Deactivated,
    #[error("the caller is not permitted to perform this operation")]
    Forbidden,
    #[error("a transaction cannot be reviewed by its creator")]
    OwnTransaction,
    #[error("the resource does not exist")]
    NotFound,
    #[error("the route does not support this method")]
    MethodNotAllowed,
    #[error("the request exceeded its timeout")]
    RequestTimeout,
    #[error("the transaction's current status does not permit this operation")]
    StatusConflict,
    #[error("the transaction differs from expected_version or expected_values")]
    VersionConflict,
    #[error("{field} differs from expected_{field}", field = .0.field)]
    StaleState(Conflict),
    #[error("the user has already accepted the invitation")]
    InvitationAccepted,
    #[error("only a deactivated user can be erased")]
    UserActive,
    #[error("the request body exceeds {max_bytes} bytes")]
    BodyTooLarge { max_bytes: usize },
    #[error("the file exceeds {max_bytes} bytes")]
    FileTooLarge { max_bytes: usize },
    #[error("the attachment's file is missing from the media directory or has the wrong size")]
    ReceiptMissing,
    #[error("{0}")]
    UnsupportedMediaType(String),
    #[error("{message}")]
    Validation {
        code: ErrorCode,
        field: String,
        message: String,
    },
    #[error("{0}")]
    RateLimited(String),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("the database is unreachable or the server is saturated")]
    ServiceUnavailable(#[source] anyhow::Error),
    #[error("the media directory is unavailable")]
    StorageUnavailable(#[source] std::io::Error),
}

impl ApiError {
    pub fn validation(code: ErrorCode, field: &str, message: impl Into<String>) -> Self {
        Self::Validation {
            code,
            field: field.to_owned(),
            message: message.into(),
        }
    }

    pub fn invalid_value(field: &str, message: impl Into<String>) -> Self {
        Self::validation(ErrorCode::InvalidValue, field, message)
    }

    pub fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self::Internal(cause.into())
    }

    pub fn get_code(&self) -> ErrorCode {
        self.get_status_and_code().1
    }

    pub fn get_status(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::MalformedRequest(_) => (Status::BAD_REQUEST, Code::MalformedRequest),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::InvalidCredentials => (Status::UNAUTHORIZED, Code::InvalidCredentials),
            Self::SessionExpired => (Status::UNAUTHORIZED, Code::SessionExpired),
            Self::SessionRevoked => (Status::UNAUTHORIZED, Code::SessionRevoked),
            Self::Deactivated => (Status::FORBIDDEN, Code::Deactivated),
            Self::Forbidden => (Status::FORBIDDEN, Code::Forbidden),
            Self::OwnTransaction => (Status::FORBIDDEN, Code::OwnTransaction),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::RequestTimeout => (Status::REQUEST_TIMEOUT, Code::RequestTimeout),
            Self::StatusConflict => (Status::CONFLICT, Code::StatusConflict),
            Self::VersionConflict => (Status::CONFLICT, Code::VersionConflict),
            Self::StaleState(_) => (Status::CONFLICT, Code::StaleState),
            Self::InvitationAccepted => (Status::CONFLICT, Code::InvitationAccepted),
            Self::UserActive => (Status::CONFLICT, Code::UserActive),
            Self::BodyTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::BodyTooLarge),
            Self::FileTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::FileTooLarge),
            Self::ReceiptMissing => (Status::GONE, Code::ReceiptMissing),
            Self::UnsupportedMediaType(_) => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::Validation { code, .. } => (Status::UNPROCESSABLE_ENTITY, *code),
            Self::RateLimited(_) => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::InternalError),
            Self::ServiceUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable),
            Self::StorageUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::StorageUnavailable),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if database::is_transient_error(&error) {
            Self::ServiceUnavailable(error.into())
        } else {
            Self::internal(error)
        }
    }
}

/// Maps a server-side timeout to 503.
impl From<Elapsed> for ApiError {
    fn from(error: Elapsed) -> Self {
        Self::ServiceUnavailable(error.into())
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        let field = match &self {
            Self::Validation { field, .. } => Some(field.clone()),
            _ => None,
        };
        let conflict = match &self {
            Self::StaleState(conflict) => Some(conflict.clone()),
            _ => None,
        };
        if status.is_server_error() {
            tracing::error!("{:#}", anyhow::Error::new(self));
        }
        (
            status,
            axum::Json(ErrorBody {
                code,
                message,
                field,
                conflict,
            }),
        )
            .into_response()
    }
}
