use std::net::SocketAddr;
use std::process::Stdio;

use serde_json::Value;
use sqlx::ConnectOptions;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};
use tokio::sync::mpsc::{self, UnboundedReceiver};

use super::fixtures::SERVER_BINARY;
use crate::support::{TestApp, build_environment, with_timeout};

/// The real binary, on the database, media directory and signing key of a [`TestApp`].
pub struct ServerProcess {
    pub address: SocketAddr,
    pub child: Child,
    pub log: ServerLog,
}

pub struct ServerLog(UnboundedReceiver<String>);

impl ServerProcess {
    pub async fn start(app: &TestApp) -> Self {
        Self::start_with_setup(app, "").await
    }

    /// `shell_commands` sets the process's resource limits and further variables.
    pub async fn start_with_setup(app: &TestApp, shell_commands: &str) -> Self {
        let database_url = app.pool.connect_options().to_url_lossy();
        let variables = [
            ("DATABASE_URL", database_url.as_str()),
            ("RUST_LOG", "info,ledgerline_server=debug"),
        ];
        let script = format!("{shell_commands}\nexec \"$0\" serve");
        let mut child = Command::new("sh")
            .args(["-ec", &script, SERVER_BINARY])
            .envs(build_environment(&app.state.config.media_directory, &variables).0)
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();

        let mut log = ServerLog::new(child.stdout.take().unwrap());
        let event = log.wait_for_event("listening").await;
        Self {
            address: event["address"].as_str().unwrap().parse().unwrap(),
            child,
            log,
        }
    }
}

impl ServerLog {
    fn new(stdout: ChildStdout) -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        let mut lines = BufReader::new(stdout).lines();
        // Read continuously, because a full pipe would block the server.
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                sender.send(line).ok();
            }
        });
        Self(receiver)
    }

    /// Returns the next event whose line contains `text`.
    pub async fn wait_for_event(&mut self, text: &str) -> Value {
        loop {
            let line = with_timeout(self.0.recv()).await;
            let line = line.expect("the server is running");
            if line.contains(text) {
                return serde_json::from_str(&line).unwrap();
            }
        }
    }
}
