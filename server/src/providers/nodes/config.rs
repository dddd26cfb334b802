//! Settings of the operator's blockchain nodes. docs/nodes.md describes them.

use std::{collections::BTreeMap, path::PathBuf};

use anyhow::{Context, bail, ensure};
use clap::Args;
use secrecy::{ExposeSecret, SecretString};
use sterna_chains::{ChainKind, Network};
use url::Url;

#[derive(Clone, Debug, Default, Args)]
pub struct NodeConfig {
    /// Comma-separated NETWORK=URL pairs. A network that is not named is unavailable.
    #[arg(long, env = "STERNA_NODE_URLS", hide_env_values = true)]
    pub node_urls: Option<SecretString>,

    /// File with the BIP-39 mnemonic from which every EVM key derives.
    #[arg(long, env = "STERNA_EVM_MNEMONIC_FILE")]
    pub evm_mnemonic_file: Option<PathBuf>,

    /// File with user:password for the Bitcoin node, such as its .cookie file.
    #[arg(long, env = "STERNA_BITCOIN_CREDENTIALS_FILE")]
    pub bitcoin_credentials_file: Option<PathBuf>,

    /// File with user:password for the Litecoin node, such as its .cookie file.
    #[arg(long, env = "STERNA_LITECOIN_CREDENTIALS_FILE")]
    pub litecoin_credentials_file: Option<PathBuf>,

    /// The chain that the Bitcoin and Litecoin nodes must follow: mainnet or regtest.
    #[arg(long, env = "STERNA_BITCOIN_CORE_CHAIN", default_value = "mainnet", value_parser = parse_chain_kind)]
    pub bitcoin_core_chain: ChainKind,
}

impl NodeConfig {
    /// A URL can hold credentials, so errors name its position and never quote it.
    pub(super) fn parse_urls(&self) -> anyhow::Result<BTreeMap<Network, Url>> {
        let text = self.node_urls.as_ref().map_or("", ExposeSecret::expose_secret);
        let mut urls = BTreeMap::new();
        for (index, pair) in text.split(',').map(str::trim).filter(|pair| !pair.is_empty()).enumerate() {
            let (network, url) = parse_pair(pair).with_context(|| {
                format!("entry {} of STERNA_NODE_URLS is not a known network, \"=\" and an HTTP URL", index + 1)
            })?;
            ensure!(urls.insert(network, url).is_none(), "STERNA_NODE_URLS names {network} twice");
        }
        Ok(urls)
    }
}

fn parse_pair(pair: &str) -> Option<(Network, Url)> {
    let (network, url) = pair.split_once('=')?;
    let url = Url::parse(url).ok().filter(|url| matches!(url.scheme(), "http" | "https"))?;
    Some((network.parse().ok()?, url))
}

fn parse_chain_kind(text: &str) -> anyhow::Result<ChainKind> {
    match text {
        "mainnet" => Ok(ChainKind::Mainnet),
        "regtest" => Ok(ChainKind::Regtest),
        _ => bail!("expected mainnet or regtest"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_urls(text: &str) -> anyhow::Result<BTreeMap<Network, Url>> {
        NodeConfig { node_urls: Some(text.into()), ..NodeConfig::default() }.parse_urls()
    }

    #[test]
    fn each_pair_gives_a_network_its_url() {
        let urls = parse_urls("base=http://127.0.0.1:1/?a=b, litecoin=http://127.0.0.1:2/wallet/sterna").unwrap();
        assert_eq!(urls[&Network::Base].as_str(), "http://127.0.0.1:1/?a=b");
        assert_eq!(urls[&Network::Litecoin].as_str(), "http://127.0.0.1:2/wallet/sterna");
    }

    #[test]
    fn repeated_network_is_refused() {
        let error = parse_urls("base=http://127.0.0.1:1,base=http://127.0.0.1:2").unwrap_err();
        assert_eq!(error.to_string(), "STERNA_NODE_URLS names base twice");
    }

    #[test]
    fn error_does_not_quote_credentials() {
        let error = parse_urls("http://user:hunter2=@127.0.0.1:1").unwrap_err();
        assert!(!format!("{error:?}").contains("hunter2"));
    }
}
