use std::process::{Output, Stdio};

use chrono::Utc;
use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};

use crate::support::{PASSWORD, TestApp, build_environment, with_timeout};

const CREATE_OWNER: [&str; 4] = [
    "create-user",
    "--email=Owner@school.test",
    "--name=Olga",
    "--role=admin",
];

fn spawn_command(app: &TestApp, arguments: &[&str]) -> Child {
    let database_url = app.pool.connect_options().to_url_lossy();
    Command::new(env!("CARGO_BIN_EXE_ledgerline-server"))
        .args(arguments)
        .env_clear()
        .envs(build_environment(&app.state.config.media_directory, &[]).0)
        .env("DATABASE_URL", database_url.as_str())
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .unwrap()
}

async fn run_command(app: &TestApp, arguments: &[&str], input: &str) -> Output {
    let mut child = spawn_command(app, arguments);
    let stdin = child.stdin.as_mut().unwrap();
    stdin.write_all(input.as_bytes()).await.unwrap();
    with_timeout(child.wait_with_output()).await.unwrap()
}

async fn read_server_url(log: &mut BufReader<ChildStdout>) -> String {
    let mut lines = log.lines();
    loop {
        let line = with_timeout(lines.next_line()).await.unwrap().unwrap();
        let event: Value = serde_json::from_str(&line).unwrap();
        if let Some(address) = event["address"].as_str() {
            return format!("http://{address}");
        }
    }
}

async fn terminate_gracefully(mut server: Child) {
    let command = format!("kill -TERM {}", server.id().unwrap());
    Command::new("sh")
        .args(["-c", &command])
        .status()
        .await
        .unwrap();
    assert!(with_timeout(server.wait()).await.unwrap().success());
}

#[sqlx::test(migrations = false)]
async fn create_user_migrates_an_empty_database_and_adds_the_user(pool: PgPool) {
    let app = TestApp::new(pool);

    let output = run_command(&app, &CREATE_OWNER, "piped password\n").await;

    assert!(output.status.success(), "{output:?}");
    let response = app.log_in("owner@school.test", "piped password").await;
    assert_eq!(response.json()["user"]["role"], "admin");
}

#[sqlx::test]
async fn create_user_reports_an_invalid_password(pool: PgPool) {
    let app = TestApp::new(pool);

    let output = run_command(&app, &CREATE_OWNER, "short\n").await;

    assert!(!output.status.success());
    let message = String::from_utf8(output.stderr).unwrap();
    assert_eq!(message, "Error: password must have 10 to 128 characters\n");
}

#[sqlx::test]
async fn reset_password_replaces_the_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let arguments = ["reset-password", "--email", &admin.email];
    run_command(&app, &arguments, "piped password").await;

    app.log_in(&admin.email, "piped password")
        .await
        .assert_success();
}

#[sqlx::test]
async fn reset_password_revokes_sessions(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let arguments = ["reset-password", "--email", &admin.email];
    run_command(&app, &arguments, "piped password").await;

    admin.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn the_log_identifies_a_request_without_credentials_or_user_text(pool: PgPool) {
    let app = TestApp::new(pool);
    // The server process checks access tokens against the system clock.
    app.clock.set_time(Utc::now());
    let staff = app.create_staff().await;
    let mut server = spawn_command(&app, &["serve"]);
    let mut stdout = BufReader::new(server.stdout.take().unwrap());
    let url = read_server_url(&mut stdout).await;
    let client = reqwest::Client::builder().no_proxy().build().unwrap();

    let credentials = json!({"email": staff.email, "password": PASSWORD});
    let sign_in = client.post(format!("{url}/auth/login")).json(&credentials);
    sign_in.send().await.unwrap();
    let search = client.get(format!("{url}/transactions?q=confidential"));
    let response = search
        .bearer_auth(&staff.access_token)
        .send()
        .await
        .unwrap();
    terminate_gracefully(server).await;

    let mut log = String::new();
    stdout.read_to_string(&mut log).await.unwrap();
    assert!(log.contains(response.headers()["x-request-id"].to_str().unwrap()));
    assert!(log.contains(r#""route":"/transactions""#));
    for private_text in [PASSWORD, &staff.email, &staff.access_token, "confidential"] {
        assert!(!log.contains(private_text), "{log}");
    }
}
