use clap::Parser;
use ledgerline_server::cli::Command;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    Command::parse().run().await
}
