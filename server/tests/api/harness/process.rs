use std::{
    env,
    net::{SocketAddr, TcpListener},
    path::{Path, PathBuf},
    process::{Child, Command, Stdio},
    time::{Duration, Instant},
};

use secrecy::ExposeSecret;
use sterna_chains::ChainKind;
use sterna_server::config::Config;

const WAIT_TIMEOUT: Duration = Duration::from_secs(120);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

/// A child process that is killed when dropped.
pub struct Process(Child);

impl Process {
    pub fn spawn(command: &mut Command) -> Self {
        let child = command.stdin(Stdio::null()).stdout(Stdio::null()).spawn();
        Self(child.unwrap_or_else(|error| panic!("cannot start {:?}: {error}", command.get_program())))
    }

    pub fn get_id(&self) -> u32 {
        self.0.id()
    }

    /// Sends SIGKILL, which allows no clean-up.
    pub fn kill(&mut self) {
        self.0.kill().unwrap();
        self.0.wait().unwrap();
    }
}

impl Drop for Process {
    fn drop(&mut self) {
        self.kill();
    }
}

/// Takes the path in the variable `<NAME>_BINARY`, or else looks in `directories`, then in `PATH`.
pub fn find_program(name: &str, directories: &[PathBuf]) -> PathBuf {
    let variable = format!("{}_BINARY", name.to_ascii_uppercase());
    if let Some(path) = env::var_os(&variable) {
        return path.into();
    }
    let search_path: Vec<PathBuf> = env::split_paths(&env::var_os("PATH").unwrap_or_default()).collect();
    let mut candidates = directories.iter().chain(&search_path).map(|directory| directory.join(name));
    candidates
        .find(|path| Path::is_file(path))
        .unwrap_or_else(|| panic!("{name} is not installed: see docs/nodes.md, or set {variable} to its path"))
}

pub fn find_free_address() -> SocketAddr {
    TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap()
}

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(Instant::now() < deadline, "timed out waiting until {description}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// The production binary, with `config` passed through the environment as an operator would.
pub fn build_server_command(config: &Config) -> Command {
    let nodes = &config.nodes;
    let mut command = Command::new(env!("CARGO_BIN_EXE_sterna-server"));
    command
        .arg("serve")
        .env_clear()
        .env("STERNA_DATA_DIRECTORY", &config.data_directory)
        .env("STERNA_SECRET_KEY", config.secret_key.expose_secret())
        .env("STERNA_LISTEN_ADDRESS", config.listen_address.to_string())
        .env("STERNA_WORKER_COUNT", "1")
        .env("STERNA_RATE_LIMITS", "false")
        .envs(nodes.node_urls.as_ref().map(|urls| ("STERNA_NODE_URLS", urls.expose_secret())))
        .envs(nodes.evm_mnemonic_file.as_ref().map(|path| ("STERNA_EVM_MNEMONIC_FILE", path)))
        .envs(nodes.litecoin_credentials_file.as_ref().map(|path| ("STERNA_LITECOIN_CREDENTIALS_FILE", path)));
    if nodes.bitcoin_core_chain == ChainKind::Regtest {
        command.env("STERNA_BITCOIN_CORE_CHAIN", "regtest");
    }
    command
}
