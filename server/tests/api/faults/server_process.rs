use std::process::Stdio;

use serde_json::Value;
use sqlx::ConnectOptions;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use crate::support::{TestApp, build_environment, with_timeout};

/// The real binary, on the database, media directory and signing key of a [`TestApp`].
pub struct ServerProcess {
    pub url: String,
    pub child: Child,
}

impl ServerProcess {
    pub async fn start(app: &TestApp) -> Self {
        let database_url = app.pool.connect_options().to_url_lossy();
        let variables = [
            ("DATABASE_URL", database_url.as_str()),
            ("RUST_LOG", "info"),
        ];
        let mut child = Command::new(env!("CARGO_BIN_EXE_ledgerline-server"))
            .arg("serve")
            .envs(build_environment(&app.state.config.media_directory, &variables).0)
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();

        let mut log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let url = loop {
            let line = with_timeout(log_lines.next_line()).await.unwrap();
            let event: Value = serde_json::from_str(&line.expect("the server is running")).unwrap();
            if let Some(address) = event["address"].as_str() {
                break format!("http://{address}");
            }
        };
        // A full pipe would block the server.
        tokio::spawn(async move { while let Ok(Some(_)) = log_lines.next_line().await {} });
        Self { url, child }
    }
}
