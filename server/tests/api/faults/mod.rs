//! Crashes, full disks, failing providers and bad input. docs/operations.md lists the variables for longer runs.

mod crashes;
mod fixtures;
mod full_disk;
mod fuzzing;
mod limits;
mod load;
mod production;
mod server_process;
mod simulation;
mod sockets;

use rand::{SeedableRng, rngs::StdRng};

use crate::harness::Response;

/// The codes of a 503 that docs/api.md lists.
const UNAVAILABLE_CODES: [&str; 6] = [
    "card_issuer_unavailable",
    "network_paused",
    "not_ready",
    "payment_provider_unavailable",
    "provider_not_configured",
    "trading_busy",
];

fn is_server_fault(response: &Response) -> bool {
    match response.status {
        503 => !UNAVAILABLE_CODES.iter().any(|code| response.body["code"] == *code),
        status => status >= 500,
    }
}

/// The number in the environment variable `name`, or `default`.
fn read_setting(name: &str, default: u64) -> u64 {
    std::env::var(name).map_or(default, |text| text.parse().unwrap_or_else(|_| panic!("{name} is {text:?}")))
}

/// Prints the seed, which the test runner shows when the test fails.
fn create_seeded_random() -> StdRng {
    let seed = read_setting("FAULT_SEED", 1);
    println!("FAULT_SEED={seed}");
    StdRng::seed_from_u64(seed)
}
