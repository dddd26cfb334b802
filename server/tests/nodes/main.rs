//! Tests against real programs on loopback: anvil, litecoind and mailpit. `npm run test:nodes` runs them.

#[expect(dead_code, unused_imports, reason = "the API tests use the rest of their harness")]
#[path = "../api/harness/mod.rs"]
mod api_harness;
mod harness;

mod crash;
mod each_node;
mod evm_deposits;
mod evm_withdrawals;
mod holds;
mod litecoin;
mod smtp;
mod startup;
