use std::{
    fs::{self, File},
    io::{self, ErrorKind, Read},
};

use futures_util::future::join;
use sterna_server::jobs;
use tempfile::TempDir;

use super::{
    load::Load,
    server_process::{Installation, ServerProcess},
};
use crate::{
    harness::{TestApp, Value, json, process::wait_until},
    trading::{Exchange, build_limit, place_order},
};

const MAX_FILLER_BYTES: u64 = 128 * 1024 * 1024;

async fn get_book_levels(server: &ServerProcess) -> [Value; 2] {
    let book = server.anonymous.get("/markets/ETH/book").await.expect_success();
    [book["bids"].clone(), book["asks"].clone()]
}

/// Fills the disk under load, frees it again, and checks the same process. Its log is on that disk too.
async fn assert_recovery(installation: &Installation, set_disk_full: impl Fn(&ServerProcess, bool)) {
    let load = Load::new(installation);
    let server = installation.start_server().await;
    let fill_disk = async {
        wait_until("every kind of operation has succeeded", async || load.covers_every_kind()).await;
        set_disk_full(&server, true);
    };
    let (statuses, ()) = join(load.run_until_failure(&server.anonymous, &server.database), fill_disk).await;
    assert_eq!(statuses, vec![Some(500); installation.users.len()], "each user must get an error response");
    server.connect(&installation.users[0]).get("/balances").await.expect_success();

    set_disk_full(&server, false);
    load.verify_recovery(&server).await;

    let levels_in_memory = get_book_levels(&server).await;
    drop(server);
    assert_eq!(get_book_levels(&installation.start_server().await).await, levels_in_memory);
}

#[cfg(target_os = "linux")]
#[actix_web::test]
async fn server_recovers_after_every_file_write_has_failed() {
    let installation = Installation::create(TempDir::new().unwrap()).await;
    assert_recovery(&installation, |server, is_full| {
        let mut command = std::process::Command::new("prlimit");
        command.arg(format!("--pid={}", server.process.get_id()));
        assert!(command.arg(if is_full { "--fsize=0:" } else { "--fsize=unlimited:" }).status().unwrap().success());
    })
    .await;
}

#[actix_web::test]
#[ignore = "fills the file system of the directory FAULT_SMALL_DISK, which must be under 128 MiB"]
async fn server_recovers_after_a_real_disk_was_full() {
    let directory = TempDir::new_in(std::env::var("FAULT_SMALL_DISK").unwrap()).unwrap();
    let filler_path = directory.path().join("filler");
    assert_recovery(&Installation::create(directory).await, |_, is_full| {
        if is_full {
            let result = io::copy(&mut io::repeat(1).take(MAX_FILLER_BYTES), &mut File::create(&filler_path).unwrap());
            assert_eq!(result.unwrap_err().kind(), ErrorKind::StorageFull);
        } else {
            fs::remove_file(&filler_path).unwrap();
        }
    })
    .await;
}

#[actix_web::test]
async fn order_that_does_not_fit_in_the_database_trades_nothing() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "5", "100")).await;
    // SQLite raises a lower maximum to the current size.
    exchange.app.execute_sql("PRAGMA max_page_count = 1").await;
    let mut filled_count = 0;
    while exchange.buyer.post("/orders", build_limit("buy", "0.02", "100")).await.status == 200 {
        filled_count += 1;
    }
    assert!(filled_count < 250, "the database never became full");

    exchange.app.execute_sql("PRAGMA max_page_count = 1000000").await;
    let remaining_quantity = rust_decimal::Decimal::new(500 - 2 * filled_count, 2).to_string();
    place_order(&exchange.buyer, build_limit("buy", &remaining_quantity, "100")).await;
    assert_eq!(exchange.buyer.get_balance("ETH").await, ["5", "0", "0"]);
    assert_eq!(exchange.seller.get_balance("ETH").await, ["5", "0", "0"]);
}

#[actix_web::test]
async fn mail_is_not_repeated_while_the_outbox_cannot_be_written() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "emailConfirmed": false })).await;
    user.post("/auth/email/code", json!({})).await.expect_success();
    app.execute_sql(
        "CREATE TRIGGER update_fault BEFORE UPDATE ON mail_outbox BEGIN SELECT RAISE(ABORT, 'full'); END;
         CREATE TRIGGER delete_fault BEFORE DELETE ON mail_outbox BEGIN SELECT RAISE(ABORT, 'full'); END",
    )
    .await;
    jobs::run_job(&app.state, "send_due_mail").await.unwrap_err();
    app.execute_sql("DROP TRIGGER update_fault; DROP TRIGGER delete_fault").await;
    assert_eq!(app.list_mail(&user.account.email).await.len(), 1);
}
