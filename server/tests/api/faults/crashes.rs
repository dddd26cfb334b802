use std::time::Duration;

use futures_util::future::join;
use rand::RngExt;
use tempfile::TempDir;

use super::{create_seeded_random, load::Load, read_setting, server_process::Installation};
use crate::harness::process::wait_until;

#[actix_web::test]
async fn sigkill_under_load_loses_and_repeats_nothing() {
    let mut random = create_seeded_random();
    let installation = Installation::create(TempDir::new().unwrap()).await;
    let load = Load::new(&installation);
    let mut server = installation.start_server().await;
    for _ in 0..read_setting("FAULT_KILLS", 3) {
        let kill_server = async {
            wait_until("every kind of operation has succeeded", async || load.covers_every_kind()).await;
            tokio::time::sleep(Duration::from_micros(random.random_range(0..100_000))).await;
            server.process.kill();
        };
        let (statuses, ()) = join(load.run_until_failure(&server.anonymous, &server.database), kill_server).await;
        assert!(statuses.iter().all(Option::is_none), "{}", server.read_log());

        server.database.close().await;
        server = installation.start_server().await;
        load.verify_recovery(&server).await;
    }
    println!("verified operations: {:?}", load.count_verified_operations());
}
