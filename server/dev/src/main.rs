//! The development server: the real API with fake providers, seed data and `/dev` routes.

mod card_spends;
mod clock;
mod deposits;
mod faults;
mod market_makers;
mod prices;
mod routes;
mod seed;

use std::{net::IpAddr, path::PathBuf};

use actix_web::{middleware::from_fn, web};
use clap::Parser;
use sterna_fakes::Fakes;
use sterna_server::{
    config::Config,
    operations::lock_data_directory,
    startup::{bind_server, configure_api},
    state::AppState,
    users::Email,
};
use tracing_subscriber::EnvFilter;

const SECRET_KEY: &str = "sterna-development-key-that-protects-nothing";

#[derive(Parser)]
struct Options {
    /// 0 picks a free port.
    #[arg(long, default_value_t = 8080)]
    port: u16,
    #[arg(long)]
    data_directory: PathBuf,
    /// The address to listen on. Anyone who reaches it can use the /dev routes.
    #[arg(long, default_value = "127.0.0.1")]
    host: IpAddr,
    /// Serves this build of the console at /console.
    #[arg(long)]
    console_directory: Option<PathBuf>,
    /// Keeps prices fresh but constant, and starts no market makers.
    #[arg(long)]
    no_simulator: bool,
    #[arg(long)]
    no_rate_limit: bool,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let options = Options::parse();
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn".into());
    tracing_subscriber::fmt().with_env_filter(filter).init();

    let _lock = lock_data_directory(&options.data_directory)?;
    let mut config = Config::new(&options.data_directory, SECRET_KEY)?;
    config.listen_address = (options.host, options.port).into();
    config.console_directory = options.console_directory;
    config.rate_limits = !options.no_rate_limit;
    config.support_email = Some(Email::parse("support@example.com")?);
    config.terms_url = Some("https://example.com/terms".parse()?);
    config.privacy_url = Some("https://example.com/privacy".parse()?);
    let fakes = Fakes::new(clock::restore_clock(&options.data_directory)?);
    fakes.chains.persist_to(options.data_directory.join("fake-chains.json"))?;
    let state = AppState::open(config, fakes.to_providers()).await?;
    let simulator = web::Data::new(prices::start_feed(&state, !options.no_simulator).await?);
    seed::seed_once(&state, &fakes).await?;
    if !options.no_simulator {
        market_makers::start_market_makers(&state).await?;
    }

    let fault = web::Data::new(faults::CurrentFault::default());
    let application = bind_server(state, move |config| {
        config.app_data(fault.clone()).app_data(web::Data::new(fakes.clone()));
        config.app_data(simulator.clone());
        config.service(web::scope("/dev").configure(routes::configure_routes));
        sterna_fakes::configure_card_details_routes(config, fakes.card_issuer.clone());
        sterna_fakes::configure_card_form_routes(config, fakes.payments.clone());
        config.service(web::scope("").wrap(from_fn(faults::inject_fault)).configure(configure_api));
    })?;
    println!("API listening on http://{}", application.address);
    seed::print_logins();
    println!("Staff sign in to the console with the 2-factor code at http://{}/dev/totp", application.address);
    application.run_until_signal().await
}
