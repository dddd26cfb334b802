use chrono::TimeDelta;
use sterna_server::{earn, ledger::HouseAccount};

use super::Saver;
use crate::harness::json;

/// A flexible position of 1,000 whose interest account ran dry after 30 days, 10 days ago.
async fn start_with_shortfall() -> Saver {
    let saver = Saver::start(None, "6").await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(40).await;
    saver
}

#[actix_web::test]
async fn only_a_full_day_earns_interest() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.app.advance_time(TimeDelta::days(1) - TimeDelta::seconds(1)).await;
    assert_eq!(saver.get_position().await["accrued"], "0");
    saver.app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(saver.get_position().await["accrued"], "0.2");
}

#[actix_web::test]
async fn interest_is_paid_from_the_house_account() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(1).await;
    assert_eq!(saver.get_balance().await, ["9000.2", "0", "1000"]);
    assert_eq!(saver.admin.list("/admin/earn/products").await[0]["fundedInterest"], "999.8");
}

#[actix_web::test]
async fn each_payment_appears_in_activity() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(1).await;
    saver.advance_days(2).await;
    let items = saver.user.list("/activity?category=earn").await;
    assert_eq!(items.iter().map(|item| &item["amount"]).collect::<Vec<_>>(), ["0.4", "0.2", "-1000"]);
}

#[actix_web::test]
async fn remainder_below_one_minor_unit_is_carried() {
    let saver = Saver::start_flexible().await;
    // A day's interest is 0.0020005, and USDT has 6 decimals.
    saver.subscribe("10.0025").await.expect_success();
    saver.advance_days(1).await;
    assert_eq!(saver.get_position().await["accrued"], "0.002");
    saver.advance_days(1).await;
    assert_eq!(saver.get_position().await["accrued"], "0.004001");
}

#[actix_web::test]
async fn days_of_downtime_are_caught_up_once() {
    let mut saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.app.fakes.clock.advance(TimeDelta::days(5));
    for _ in 0..2 {
        saver.app.restart().await;
        saver.app.run_jobs().await;
    }
    assert_eq!(saver.get_balance().await[0], "9001");
}

#[actix_web::test]
async fn concurrent_job_runs_pay_once() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.app.fakes.clock.advance(TimeDelta::days(1));
    let run_job = || earn::accrue_interest(saver.app.state.clone());
    tokio::try_join!(run_job(), run_job()).unwrap();
    assert_eq!(saver.get_balance().await[0], "9000.2");
}

#[actix_web::test]
async fn one_job_run_accrues_more_positions_than_a_batch() {
    let saver = Saver::start_flexible().await;
    let other_user = saver.app.create_user(json!({ "balances": { "USDT": "600" } })).await;
    for user in [&saver.user, &other_user].repeat(60) {
        user.post("/earn/subscribe", json!({ "productId": saver.product_id, "amount": "10" })).await.expect_success();
    }
    saver.advance_days(1).await;
    assert_eq!([&saver.get_balance().await[0], &other_user.get_balance("USDT").await[0]], ["9400.12", "0.12"]);
}

#[actix_web::test]
async fn missed_flexible_days_earn_the_rate_of_their_time() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.app.fakes.clock.advance(TimeDelta::days(2));
    saver.update_product(json!({ "apr": "0.0365" })).await.expect_success();
    saver.advance_days(1).await;
    assert_eq!(saver.get_position().await["accrued"], "0.5");
}

#[actix_web::test]
async fn locked_position_keeps_its_rate() {
    let saver = Saver::start_locked().await;
    saver.subscribe("1000").await.expect_success();
    saver.update_product(json!({ "apr": "0.01" })).await.expect_success();
    saver.advance_days(10).await;
    let position = saver.get_position().await;
    assert_eq!([&position["apr"], &position["accrued"]], ["0.073", "2"]);
}

#[actix_web::test]
async fn locked_position_earns_nothing_after_maturity() {
    let saver = Saver::start_locked().await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(45).await;
    assert_eq!(saver.get_position().await["accrued"], "6");
}

#[actix_web::test]
async fn maturity_is_notified_once() {
    let saver = Saver::start_locked().await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(30).await;
    saver.advance_days(1).await;
    let notifications = saver.user.list("/notifications").await;
    assert_eq!(notifications.iter().map(|item| &item["title"]).collect::<Vec<_>>(), ["Your USDT is unlocked"]);
}

#[actix_web::test]
async fn interest_totals_give_the_last_day_and_all_days() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(3).await;
    let expected = json!({ "symbol": "USDT", "lastDay": "0.2", "total": "0.6" });
    assert_eq!(saver.user.list("/earn/interest").await, [expected]);
}

#[actix_web::test]
async fn unfunded_interest_stays_owed() {
    let saver = start_with_shortfall().await;
    let position = saver.get_position().await;
    assert_eq!([&position["accrued"], &position["owed"]], ["8", "2"]);
    assert_eq!(saver.get_balance().await[0], "9006");
}

#[actix_web::test]
async fn admins_are_told_of_a_shortfall_once_a_day() {
    let saver = start_with_shortfall().await;
    saver.app.advance_time(TimeDelta::hours(1)).await;
    let mail = saver.app.list_mail(&saver.admin.account.email).await;
    assert_eq!(mail.iter().map(|mail| &mail.subject).collect::<Vec<_>>(), ["Earn interest in USDT is not funded"]);
}

#[actix_web::test]
async fn owed_interest_is_paid_once_funded_even_on_a_closed_position() {
    let saver = start_with_shortfall().await;
    saver.redeem(saver.get_position().await["id"].as_str().unwrap(), None).await.expect_success();
    saver.advance_days(1).await;
    assert!(earn::has_open_positions(saver.app.state.readers(), saver.user.account.user_id).await.unwrap());
    saver.app.fund_house(HouseAccount::EarnInterest, json!({ "USDT": "100" })).await;
    saver.app.run_jobs().await;
    assert_eq!(saver.get_balance().await, ["10008", "0", "0"]);
}
