//! Deposits and a withdrawal for the login with history, made through the same code as a user's.

use anyhow::Context;
use rust_decimal::{Decimal, dec};
use sterna_chains::{Network, address::encode_address};
use sterna_fakes::{Fakes, TestAccount};
use sterna_server::{
    id::Id,
    jobs,
    state::AppState,
    transfers::{self, Confirmation, SendRequest},
};

use crate::deposits::{DepositRequest, process_deposit};

const COMPLETED_DEPOSITS: [(&str, Network, Decimal); 3] =
    [("BTC", Network::Bitcoin, dec!(0.035)), ("ETH", Network::Ethereum, dec!(0.8)), ("USDT", Network::Tron, dec!(750))];

pub async fn seed_completed_deposits(state: &AppState, fakes: &Fakes, account: &TestAccount) -> anyhow::Result<()> {
    for deposit @ (_, network, _) in COMPLETED_DEPOSITS {
        seed_deposit(state, fakes, account, deposit, network.required_confirmations()).await?;
    }
    Ok(())
}

/// A deposit and a withdrawal that are still in progress.
pub async fn seed_transfers(state: &AppState, fakes: &Fakes, account: &TestAccount) -> anyhow::Result<()> {
    seed_deposit(state, fakes, account, ("BTC", Network::Bitcoin, dec!(0.004)), 1).await?;
    let transfer_id = create_withdrawal(state, account.user_id).await?;
    confirm_withdrawal(state, fakes, account, transfer_id).await
}

async fn seed_deposit(
    state: &AppState,
    fakes: &Fakes,
    account: &TestAccount,
    (symbol, network, amount): (&str, Network, Decimal),
    confirmations: u32,
) -> anyhow::Result<()> {
    let target = transfers::issue_deposit_address(state, account.user_id, network).await?;
    let request = DepositRequest {
        symbol: symbol.to_owned(),
        network: network.id().to_owned(),
        address: target.address,
        memo: target.memo,
        amount: amount.into(),
        confirmations,
        tx_hash: None,
        output_index: None,
    };
    process_deposit(state, fakes, request).await?;
    Ok(())
}

async fn create_withdrawal(state: &AppState, user_id: Id) -> anyhow::Result<Id> {
    let request = SendRequest {
        symbol: "ETH".to_owned(),
        network: Network::Arbitrum.id().to_owned(),
        address: encode_address(Network::Arbitrum, &rand::random()),
        memo: None,
        amount: dec!(0.01).into(),
    };
    let mut transaction = state.begin_write().await?;
    let transfer = transfers::create_send(&mut transaction, user_id, request).await?;
    transaction.commit().await?;
    Ok(transfer.id)
}

async fn confirm_withdrawal(
    state: &AppState,
    fakes: &Fakes,
    account: &TestAccount,
    transfer_id: Id,
) -> anyhow::Result<()> {
    jobs::run_job(state, "send_due_mail").await?;
    let code = fakes.mailer.find_code(&account.email).context("no code was mailed")?;
    let mut transaction = state.begin_write().await?;
    if let Confirmation::Refused(error) =
        transfers::confirm_send(&mut transaction, account.user_id, transfer_id, &code).await?
    {
        return Err(error.into());
    }
    transaction.commit().await?;
    Ok(transfers::process_network(state, Network::Arbitrum).await?)
}
