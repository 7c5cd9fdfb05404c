use std::net::SocketAddr;

use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;
use tokio::io::AsyncWriteExt;
use tokio::net::{TcpSocket, TcpStream};

use crate::support::{TestResponse, TestUser, with_timeout};

/// Small, so that the kernel cannot buffer a whole download for a client that does not read.
const RECEIVE_BUFFER_BYTES: u32 = 64 * 1024;

/// Sends a user's requests to a server on loopback.
pub struct HttpClient {
    client: Client,
    address: SocketAddr,
    access_token: String,
}

impl HttpClient {
    pub fn new(address: SocketAddr, user: &TestUser) -> Self {
        Self {
            client: Client::builder().no_proxy().build().unwrap(),
            address,
            access_token: user.access_token.clone(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("http://{}{path}", self.address))
            .bearer_auth(&self.access_token)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    /// Returns a request line and its headers, for [`Self::connect_and_write`].
    pub fn format_head(&self, method: Method, path: &str, header_lines: &[&str]) -> String {
        let request_line = format!("{method} {path} HTTP/1.1");
        let authorization = format!("authorization: Bearer {}", self.access_token);
        let mut lines = vec![request_line.as_str(), "host: localhost", &authorization];
        lines.extend(header_lines);
        lines.join("\r\n") + "\r\n\r\n"
    }

    pub async fn connect_and_write(&self, text: &str) -> TcpStream {
        let socket = TcpSocket::new_v4().unwrap();
        socket.set_recv_buffer_size(RECEIVE_BUFFER_BYTES).unwrap();
        let mut stream = socket.connect(self.address).await.unwrap();
        stream.write_all(text.as_bytes()).await.unwrap();
        stream
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = with_timeout(request.send()).await.unwrap();
    TestResponse {
        status: response.status(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap(),
    }
}
