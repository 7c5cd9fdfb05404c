use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use mail_parser::{Address, MessageParser};
use tokio::io::{AsyncBufRead, AsyncBufReadExt, AsyncRead, AsyncWrite, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use tokio_rustls::TlsAcceptor;

use super::with_timeout;

/// An SMTP server on a loopback port that records what it receives.
pub struct SmtpServer {
    pub url: String,
    state: Arc<SharedState>,
    messages: UnboundedReceiver<ReceivedMail>,
}

struct SharedState {
    encryption: SmtpEncryption,
    is_available: AtomicBool,
    /// Each fault, with the prefix of the commands that it applies to.
    faults: Mutex<Vec<(String, SmtpFault)>>,
    commands: Mutex<Vec<String>>,
    sender: UnboundedSender<ReceivedMail>,
}

pub enum SmtpEncryption {
    None,
    ImplicitTls(TlsAcceptor),
    StartTls(TlsAcceptor),
}

#[derive(Clone, Copy)]
pub enum SmtpFault {
    Stall,
    Reply(&'static str),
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
        Self::start_with_encryption(SmtpEncryption::None).await
    }

    pub async fn start_with_encryption(encryption: SmtpEncryption) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, messages) = unbounded_channel();
        let state = Arc::new(SharedState {
            encryption,
            is_available: AtomicBool::new(true),
            faults: Mutex::default(),
            commands: Mutex::default(),
            sender,
        });
        tokio::spawn(accept_connections(listener, state.clone()));
        Self {
            url,
            state,
            messages,
        }
    }

    pub fn add_fault(&self, command_prefix: &str, fault: SmtpFault) {
        let mut faults = self.state.faults.lock().unwrap();
        faults.push((command_prefix.to_owned(), fault));
    }

    pub fn list_commands(&self) -> Vec<String> {
        self.state.commands.lock().unwrap().clone()
    }

    /// An unavailable server closes each connection without a greeting.
    pub fn set_available(&self, is_available: bool) {
        self.state
            .is_available
            .store(is_available, Ordering::SeqCst);
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        with_timeout(self.messages.recv()).await.unwrap()
    }

    pub fn count_unread_mail(&self) -> usize {
        self.messages.len()
    }
}

impl SharedState {
    fn find_fault(&self, command: &str) -> Option<SmtpFault> {
        let faults = self.faults.lock().unwrap();
        let entry = faults
            .iter()
            .find(|(prefix, _)| command.starts_with(prefix));
        entry.map(|(_, fault)| *fault)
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

async fn accept_connections(listener: TcpListener, state: Arc<SharedState>) {
    while let Ok((stream, _)) = listener.accept().await {
        if state.is_available.load(Ordering::SeqCst) {
            tokio::spawn(handle_connection(stream, state.clone()));
        }
    }
}

async fn handle_connection(mut stream: TcpStream, state: Arc<SharedState>) -> anyhow::Result<()> {
    match &state.encryption {
        SmtpEncryption::None => handle_session(stream, &state).await,
        SmtpEncryption::ImplicitTls(acceptor) => {
            handle_session(acceptor.accept(stream).await?, &state).await
        }
        SmtpEncryption::StartTls(acceptor) => {
            handle_session(&mut stream, &state).await?;
            handle_commands(acceptor.accept(stream).await?, &state).await
        }
    }
}

async fn handle_session(
    mut stream: impl AsyncRead + AsyncWrite + Unpin,
    state: &SharedState,
) -> anyhow::Result<()> {
    stream.write_all(b"220 ready\r\n").await?;
    handle_commands(stream, state).await
}

/// Returns after the reply to STARTTLS.
async fn handle_commands(
    stream: impl AsyncRead + AsyncWrite + Unpin,
    state: &SharedState,
) -> anyhow::Result<()> {
    let mut stream = BufReader::new(stream);
    loop {
        let command = read_until(&mut stream, "\r\n").await?;
        state.commands.lock().unwrap().push(command.clone());
        let reply = match state.find_fault(&command) {
            Some(SmtpFault::Stall) => continue,
            Some(SmtpFault::Reply(reply)) => reply,
            None if command.starts_with("EHLO") => "250-ready\r\n250-STARTTLS\r\n250 AUTH PLAIN",
            None if command.starts_with("AUTH") => "235 ok",
            None if command == "DATA" => {
                stream.write_all(b"354 continue\r\n").await?;
                let data = read_until(&mut stream, "\r\n.\r\n").await?;
                state.sender.send(ReceivedMail::parse(&data))?;
                "250 ok"
            }
            None => "250 ok",
        };
        stream.write_all(format!("{reply}\r\n").as_bytes()).await?;
        if command == "STARTTLS" {
            return Ok(());
        }
    }
}

async fn read_until(
    stream: &mut (impl AsyncBufRead + Unpin),
    terminator: &str,
) -> anyhow::Result<String> {
    let mut text = String::new();
    while !text.ends_with(terminator) {
        anyhow::ensure!(
            stream.read_line(&mut text).await? > 0,
            "the client disconnected"
        );
    }
    Ok(text.trim_end_matches(terminator).to_owned())
}
