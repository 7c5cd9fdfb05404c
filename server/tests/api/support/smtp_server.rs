use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use mail_parser::{Address, MessageParser};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

use super::with_timeout;

/// An SMTP server on a loopback port that records what it receives.
pub struct SmtpServer {
    pub url: String,
    is_available: Arc<AtomicBool>,
    messages: UnboundedReceiver<ReceivedMail>,
}

#[derive(Debug)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    pub reply_to: Vec<String>,
    pub subject: String,
    pub body: String,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let is_available = Arc::new(AtomicBool::new(true));
        let (sender, messages) = unbounded_channel();
        tokio::spawn(accept_connections(listener, is_available.clone(), sender));
        Self {
            url,
            is_available,
            messages,
        }
    }

    /// An unavailable server closes each connection without a greeting.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        with_timeout(self.messages.recv()).await.unwrap()
    }

    pub fn count_unread_mail(&self) -> usize {
        self.messages.len()
    }
}

impl ReceivedMail {
    fn parse(data: &str) -> Self {
        let message = MessageParser::default().parse(data).unwrap();
        let recipient_headers = [message.to(), message.cc(), message.bcc()];
        Self {
            recipients: recipient_headers.map(list_addresses).concat(),
            reply_to: list_addresses(message.reply_to()),
            subject: message.subject().unwrap().to_owned(),
            body: message.body_text(0).unwrap().into_owned(),
        }
    }

    pub fn get_code(&self) -> String {
        let is_code = |line: &&str| line.len() == 8 && line.parse::<u32>().is_ok();
        self.body.lines().find(is_code).unwrap().to_owned()
    }
}

fn list_addresses(header: Option<&Address>) -> Vec<String> {
    let mailboxes = header.into_iter().flat_map(Address::iter);
    mailboxes
        .map(|mailbox| mailbox.address().unwrap().to_owned())
        .collect()
}

async fn accept_connections(
    listener: TcpListener,
    is_available: Arc<AtomicBool>,
    sender: UnboundedSender<ReceivedMail>,
) {
    while let Ok((stream, _)) = listener.accept().await {
        if is_available.load(Ordering::SeqCst) {
            tokio::spawn(handle_commands(BufReader::new(stream), sender.clone()));
        }
    }
}

async fn handle_commands(
    mut stream: BufReader<TcpStream>,
    sender: UnboundedSender<ReceivedMail>,
) -> anyhow::Result<()> {
    stream.write_all(b"220 ready\r\n").await?;
    loop {
        let command = read_until(&mut stream, "\r\n").await?;
        if command == "DATA" {
            stream.write_all(b"354 continue\r\n").await?;
            let data = read_until(&mut stream, "\r\n.\r\n").await?;
            sender.send(ReceivedMail::parse(&data))?;
        }
        stream.write_all(b"250 ok\r\n").await?;
    }
}

async fn read_until(stream: &mut BufReader<TcpStream>, terminator: &str) -> anyhow::Result<String> {
    let mut text = String::new();
    while !text.ends_with(terminator) {
        anyhow::ensure!(
            stream.read_line(&mut text).await? > 0,
            "the client disconnected"
        );
    }
    Ok(text.trim_end_matches(terminator).to_owned())
}
