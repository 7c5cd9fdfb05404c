use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TestServer, TestUser, with_timeout};

/// A client of the `/live` WebSocket.
pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    /// Authenticates as `user` and waits for the `ready` message.
    pub async fn connect(server: &TestServer, user: &TestUser) -> Self {
        let mut socket = Self::send_token(server, user).await;
        assert_eq!(socket.receive_json().await["type"], "ready");
        socket
    }

    pub async fn send_token(server: &TestServer, user: &TestUser) -> Self {
        Self::connect_and_send(server, json!({"access_token": user.access_token})).await
    }

    pub async fn connect_and_send(server: &TestServer, first_message: Value) -> Self {
        let url = format!("ws://{}/live", server.address);
        let (mut stream, _) = with_timeout(connect_async(url)).await.unwrap();
        stream
            .send(Message::text(first_message.to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    pub async fn receive_topics(&mut self) -> Vec<String> {
        let mut message = self.receive_json().await;
        assert_eq!(message["type"], "changed");
        serde_json::from_value(message["topics"].take()).unwrap()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_frame().await {
            Message::Close(Some(frame)) => frame.code.into(),
            frame => panic!("expected a close frame, received {frame:?}"),
        }
    }

    pub async fn receive_json(&mut self) -> Value {
        match self.receive_frame().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            frame => panic!("expected a text frame, received {frame:?}"),
        }
    }

    async fn receive_frame(&mut self) -> Message {
        with_timeout(async {
            loop {
                let frame = self.0.next().await.unwrap().unwrap();
                if !frame.is_ping() {
                    return frame;
                }
            }
        })
        .await
    }
}
