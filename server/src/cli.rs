//! The command line.

use std::io::{IsTerminal, stdin};
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::{Context, ensure};
use clap::Parser;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use crate::clock::{Clock, SystemClock};
use crate::config::{Config, Environment};
use crate::files::storage::MediaStorage;
use crate::identity::{Role, operator};
use crate::state::AppState;
use crate::{database, files, openapi, server};

const DEFAULT_LOG_FILTER: &str = "warn,ledgerline_server=info,tower_http=info";

/// The Ledgerline server. It is configured through environment variables.
#[derive(Parser)]
#[command(version)]
pub enum Command {
    /// Apply pending migrations and serve the API
    Serve,
    /// Create a user, reading the password from a prompt or standard input
    CreateUser {
        /// The address that the user signs in with
        #[arg(long)]
        email: String,
        /// The name shown in the app
        #[arg(long)]
        name: String,
        #[arg(long)]
        role: Role,
    },
    /// Replace a user's password and revoke their sessions
    ResetPassword {
        /// The address that the user signs in with
        #[arg(long)]
        email: String,
    },
    /// Name each entry whose receipt is missing or has the wrong size
    VerifyMedia,
    /// Print the OpenAPI document
    PrintOpenapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        let environment = Environment::from_process();
        match self {
            Self::Serve => run_server(&environment).await?,
            Self::CreateUser { email, name, role } => {
                let pool = database::connect_and_migrate(&environment).await?;
                operator::create_user(&pool, &email, &name, role, read_password()?).await?;
                println!("Created user {email}");
            }
            Self::ResetPassword { email } => {
                let pool = database::connect_and_migrate(&environment).await?;
                operator::reset_password(&pool, &email, read_password()?, SystemClock.now())
                    .await?;
                println!("Changed the password of {email}");
            }
            Self::VerifyMedia => {
                let media_directory: PathBuf = environment.parse_required("MEDIA_DIRECTORY")?;
                let pool = database::connect_and_migrate(&environment).await?;
                files::verify_media(&pool, &MediaStorage::new(&media_directory)).await?;
            }
            Self::PrintOpenapi => println!("{}", openapi::build_document().to_pretty_json()?),
        }
        Ok(())
    }
}

async fn run_server(environment: &Environment) -> anyhow::Result<()> {
    initialize_logging();
    let config = Config::from_environment(environment)?;
    std::fs::create_dir_all(&config.media_directory).context("cannot create MEDIA_DIRECTORY")?;
    let pool = database::connect_and_migrate(environment).await?;
    let state = AppState::new(pool, config, Arc::new(SystemClock))?;
    cancel_on_termination_signal(state.shutdown.clone())?;
    let listener = TcpListener::bind(state.config.listen_address)
        .await
        .context("cannot bind LISTEN_ADDRESS")?;
    server::serve(state, listener).await
}

fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}

fn cancel_on_termination_signal(shutdown: CancellationToken) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => shutdown.cancel(),
            _ = terminate.recv() => shutdown.cancel(),
        }
    });
    Ok(())
}

fn read_password() -> anyhow::Result<String> {
    if !stdin().is_terminal() {
        let first_line = stdin().lines().next();
        return Ok(first_line.context("standard input contains no password")??);
    }
    let password = rpassword::prompt_password("Password: ")?;
    let confirmation = rpassword::prompt_password("Repeat password: ")?;
    ensure!(password == confirmation, "the passwords differ");
    Ok(password)
}
