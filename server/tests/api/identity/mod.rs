mod authenticator;
mod deletion;
mod devices;
mod display_names;
mod erasure;
mod invitation_changes;
mod invitations;
mod passkeys;
mod passwords;
mod replay;
mod sessions;
mod sign_in;
mod users;

use ledgerline_server::mail::send_due_mail;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{SmtpServer, TestApp, TestResponse, TestUser};

const NEW_PASSWORD: &str = "a different passphrase";
const INVITED_EMAIL: &str = "zoe@school.test";

pub async fn create_app_with_smtp(pool: PgPool) -> (TestApp, SmtpServer) {
    let smtp = SmtpServer::start().await;
    (
        TestApp::with_variables(pool, &[("SMTP_URL", &smtp.url)]),
        smtp,
    )
}

async fn receive_code(app: &TestApp, smtp: &mut SmtpServer) -> String {
    send_due_mail(&app.state).await.unwrap();
    smtp.receive_mail().await.get_code()
}

async fn invite_user(admin: &TestUser, email: &str, role: &str) -> TestResponse {
    let body = json!({"display_name": "Zoë Müller", "email": email, "role": role});
    admin.post("/users", body).await
}

pub async fn request_reset(app: &TestApp, email: &str) -> TestResponse {
    let body = json!({"email": email});
    app.anonymous.post("/auth/password-reset", body).await
}

pub async fn refresh_session(app: &TestApp, refresh_token: &str) -> TestResponse {
    let body = json!({"refresh_token": refresh_token});
    app.anonymous.post("/auth/refresh", body).await
}

pub async fn set_password(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({"email": email, "code": code, "password": NEW_PASSWORD});
    app.anonymous.post("/auth/set-password", body).await
}

fn get_id(response: &TestResponse) -> String {
    response.json()["id"].as_str().unwrap().to_owned()
}

fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status == status)
        .count()
}
