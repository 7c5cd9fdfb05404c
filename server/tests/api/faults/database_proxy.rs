//! A loopback proxy in front of the test database, whose connections a test can interrupt.

use std::io;
use std::sync::Arc;

use sqlx::postgres::PgConnectOptions;
use sqlx::{ConnectOptions, PgPool};
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream, UnixStream};
use tokio::sync::{Notify, watch};

#[derive(Clone, Copy, PartialEq)]
pub enum LinkState {
    Connected,
    /// Connections are closed, as by a stopped database.
    Closed,
    /// Connections stay open and transfer no data, as in a network partition.
    Silent,
}

pub struct DatabaseProxy {
    /// Connects to the test database through the proxy.
    pub connect_options: PgConnectOptions,
    state: watch::Sender<LinkState>,
    silence_signal: Arc<Notify>,
}

impl DatabaseProxy {
    pub async fn start(pool: &PgPool) -> Self {
        let upstream = pool.connect_options();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = upstream.to_url_lossy();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (state, receiver) = watch::channel(LinkState::Connected);
        let silence_signal = Arc::new(Notify::new());
        let connection_signal = silence_signal.clone();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(serve_connection(
                    client,
                    (*upstream).clone(),
                    receiver.clone(),
                    connection_signal.clone(),
                ));
            }
        });
        Self {
            connect_options: PgConnectOptions::from_url(&url).unwrap(),
            state,
            silence_signal,
        }
    }

    /// Makes the open connections silent. New connections work.
    pub fn silence_open_connections(&self) {
        self.silence_signal.notify_waiters();
    }

    pub fn set_state(&self, state: LinkState) {
        self.state.send_replace(state);
    }
}

/// An interrupted connection never resumes.
async fn serve_connection(
    mut client: TcpStream,
    upstream: PgConnectOptions,
    mut state: watch::Receiver<LinkState>,
    silence_signal: Arc<Notify>,
) {
    let is_silent = tokio::select! {
        biased;
        () = silence_signal.notified() => true,
        outage = state.wait_for(|state| *state != LinkState::Connected) => {
            outage.is_ok_and(|state| *state == LinkState::Silent)
        }
        _ = relay_bytes(&mut client, &upstream) => false,
    };
    if is_silent {
        std::future::pending::<()>().await;
    }
}

async fn relay_bytes(
    client: &mut TcpStream,
    upstream: &PgConnectOptions,
) -> io::Result<(u64, u64)> {
    client.set_nodelay(true)?;
    let (host, port) = (upstream.get_host(), upstream.get_port());
    // PostgreSQL treats a host that starts with a slash as the directory of its socket.
    let socket_directory = upstream
        .get_socket()
        .cloned()
        .or_else(|| host.starts_with('/').then(|| host.into()));
    match socket_directory {
        Some(directory) => {
            let mut server =
                UnixStream::connect(directory.join(format!(".s.PGSQL.{port}"))).await?;
            copy_bidirectional(client, &mut server).await
        }
        None => copy_bidirectional(client, &mut TcpStream::connect((host, port)).await?).await,
    }
}
