use std::net::SocketAddr;
use std::ops::Deref;
use std::path::Path;
use std::sync::Arc;

use argon2::{Argon2, Params, PasswordHasher};
use ledgerline_server::config::{Config, Environment};
use ledgerline_server::identity::Role;
use ledgerline_server::identity::sessions::models::{NewSession, SessionOptions};
use ledgerline_server::identity::sessions::queries::insert_session;
use ledgerline_server::router::build_router;
use ledgerline_server::server::serve;
use ledgerline_server::state::AppState;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio::task::JoinHandle;
use uuid::Uuid;

use super::{TestClient, TestClock, TestResponse};

/// The password of every user that [`TestApp`] creates.
pub const PASSWORD: &str = "correct horse battery";

/// The application, called in process, with its own media directory.
pub struct TestApp {
    pub pool: PgPool,
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub anonymous: TestClient,
    _media_directory: TempDir,
}

/// A signed-in user. It dereferences to a client that sends their access token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub session_id: Uuid,
    pub access_token: String,
    pub refresh_token: String,
    client: TestClient,
}

pub struct TestServer {
    pub address: SocketAddr,
    pub task: JoinHandle<anyhow::Result<()>>,
}

/// Every variable that the server needs except `DATABASE_URL`, with `overrides` applied.
pub fn build_environment(media_directory: &Path, overrides: &[(&str, &str)]) -> Environment {
    let defaults = [
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://ledger.school.test"),
        ("JWT_SECRET", "a-test-secret-of-at-least-32-bytes"),
        ("MEDIA_DIRECTORY", media_directory.to_str().unwrap()),
        // No server can listen on port 0, so mail stays queued.
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("MAIL_FROM", "Ledgerline <ledger@school.test>"),
        ("SUPPORT_EMAIL", "support@school.test"),
        // A loaded machine must not cause a timeout.
        ("REQUEST_TIMEOUT_SECONDS", "60"),
    ];
    let variables = defaults.iter().chain(overrides);
    Environment(
        variables
            .map(|(name, value)| (name.into(), value.into()))
            .collect(),
    )
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_variables(pool, &[])
    }

    pub fn with_variables(pool: PgPool, variables: &[(&str, &str)]) -> Self {
        // As in the server's own pool. Tables without statistics would trigger slow compilations.
        let options = pool.connect_options().as_ref().clone();
        pool.set_connect_options(options.options([("jit", "off")]));
        let media_directory = TempDir::new().unwrap();
        let environment = build_environment(media_directory.path(), variables);
        let config = Config::from_environment(&environment).unwrap();
        let clock = Arc::new(TestClock::default());
        let state = AppState::new(pool.clone(), config, clock.clone()).unwrap();
        Self {
            anonymous: TestClient::new(build_router(&state)),
            pool,
            state,
            clock,
            _media_directory: media_directory,
        }
    }

    /// Serves on a loopback port, with the background tasks, until the app is dropped.
    pub async fn start_server(&self) -> TestServer {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        TestServer {
            address: listener.local_addr().unwrap(),
            task: tokio::spawn(serve(self.state.clone(), listener)),
        }
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let sql = AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({"email": email, "password": password});
        self.anonymous.post("/auth/login", body).await
    }

    pub async fn create_staff(&self) -> TestUser {
        self.create_user("Sam Staff", Role::Staff).await
    }

    pub async fn create_admin(&self) -> TestUser {
        self.create_user("Ada Admin", Role::Admin).await
    }

    pub async fn create_user(&self, display_name: &str, role: Role) -> TestUser {
        let email = format!("{}@school.test", Uuid::new_v4().simple());
        let user_id = sqlx::query_scalar(
            "INSERT INTO users (display_name, email, role, password_hash)
             VALUES ($1, $2, $3, $4) RETURNING id",
        )
        .bind(display_name)
        .bind(&email)
        .bind(role)
        .bind(hash_password_at_minimum_cost())
        .fetch_one(&self.pool)
        .await
        .unwrap();
        self.start_session(user_id, email).await
    }

    /// Signs `user` in on another device.
    pub async fn add_session(&self, user: &TestUser) -> TestUser {
        self.start_session(user.id, user.email.clone()).await
    }

    async fn start_session(&self, user_id: Uuid, email: String) -> TestUser {
        let now = self.state.clock.now();
        let session = NewSession::new(&SessionOptions::default(), now).unwrap();
        let session_id = insert_session(&self.pool, user_id, &session).await.unwrap();
        let access_token = self
            .state
            .signing_keys
            .sign_access_token(session_id, now)
            .unwrap();
        TestUser {
            client: self.anonymous.with_access_token(&access_token),
            id: user_id,
            email,
            session_id,
            access_token,
            refresh_token: session.refresh_token,
        }
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

/// A hash records its own parameters, so the server also verifies this one at minimum cost.
fn hash_password_at_minimum_cost() -> String {
    let params = Params::new(Params::MIN_M_COST, Params::MIN_T_COST, 1, None).unwrap();
    let hash = Argon2::from(params).hash_password(PASSWORD.as_bytes());
    hash.unwrap().to_string()
}
