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
        installation.publish_price(&server).await;
        let minimum_count = load.completed_count.get() + 10;
        let kill_server = async {
            wait_until("the load is running", async || load.completed_count.get() >= minimum_count).await;
            tokio::time::sleep(Duration::from_micros(random.random_range(0..100_000))).await;
            server.process.kill();
        };
        let (operations, ()) = join(load.run_until_failure(&server.anonymous, &server.database), kill_server).await;
        assert!(operations.iter().all(|operation| operation.failure_status.is_none()), "{}", server.read_log());

        server.database.close().await;
        server = installation.start_server().await;
        load.verify_recovery(&server, operations).await;
    }
    println!("{} operations were acknowledged before a kill", load.completed_count.get());
}
