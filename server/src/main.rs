use std::path::{Path, PathBuf};

use clap::Parser;
use sterna_server::{
    audit, config::Config, database, openapi, operations, providers::Providers, staff, startup::build_server,
    state::AppState,
};
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Sterna exchange and wallet server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Serves the API and runs the background jobs.
    Serve(Box<Config>),
    /// Creates an admin and prints their password. They set up TOTP at their first sign-in.
    CreateAdmin {
        #[arg(long)]
        email: String,
        /// Gives an existing admin a new password and removes their TOTP secret.
        #[arg(long)]
        reset: bool,
        #[command(flatten)]
        config: Box<Config>,
    },
    /// Checks the ledger. It is safe while the server runs.
    Audit {
        #[arg(long, env = "STERNA_DATA_DIRECTORY")]
        data_directory: PathBuf,
    },
    /// Copies the database and the uploads into a new directory, and audits the copy. It is safe while the server runs.
    Backup {
        #[arg(long, env = "STERNA_DATA_DIRECTORY")]
        data_directory: PathBuf,
        #[arg(long)]
        output_directory: PathBuf,
    },
    /// Prints the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => serve(*config).await,
        Command::CreateAdmin { email, reset, config } => create_admin(*config, &email, reset).await,
        Command::Audit { data_directory } => audit_ledger(&data_directory).await,
        Command::Backup { data_directory, output_directory } => {
            operations::create_backup(&data_directory, &output_directory).await?;
            println!("The backup is in {}.", output_directory.display());
            audit_ledger(&output_directory).await
        }
        Command::Openapi => {
            println!("{:#}", openapi::build_document()?);
            Ok(())
        }
    }
}

async fn serve(config: Config) -> anyhow::Result<()> {
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,sterna_server=info,sterna_chains=info".into());
    // A failed log write would be reported with `eprintln!`, which panics when standard error is on the same full disk.
    let builder = tracing_subscriber::fmt().log_internal_errors(false);
    builder.json().flatten_event(true).with_span_list(false).with_env_filter(filter).init();
    let _lock = operations::lock_data_directory(&config.data_directory)?;
    let providers = Providers::from_config(&config).await?;
    build_server(config, providers).await?.run_until_signal().await
}

async fn create_admin(config: Config, email: &str, is_reset: bool) -> anyhow::Result<()> {
    let providers = Providers::from_config(&config).await?;
    let password = staff::create_admin(&AppState::open(config, providers).await?, email, is_reset).await?;
    println!("Sign in at /console with this password, which is not shown again: {password}");
    Ok(())
}

async fn audit_ledger(data_directory: &Path) -> anyhow::Result<()> {
    let violations = audit::find_violations(&database::open_read_pool(data_directory).await?).await?;
    for violation in &violations {
        println!("{violation}");
    }
    anyhow::ensure!(violations.is_empty(), "the audit found {} violations", violations.len());
    println!("The ledger is consistent.");
    Ok(())
}
