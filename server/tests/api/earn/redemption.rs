use chrono::TimeDelta;

use super::Saver;
use crate::harness::json;

#[actix_web::test]
async fn flexible_redemption_arrives_the_next_day() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    assert_eq!(saver.redeem(&id, None).await.expect_success()["status"], "redeeming");
    saver.app.advance_time(TimeDelta::hours(23)).await;
    assert_eq!(saver.get_balance().await, ["9000", "0", "1000"]);
    saver.app.advance_time(TimeDelta::hours(1)).await;
    assert_eq!(saver.get_balance().await, ["10000", "0", "0"]);
}

#[actix_web::test]
async fn released_position_is_closed_and_left_out_of_the_open_list() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.redeem(&id, None).await.expect_success();
    saver.advance_days(1).await;
    assert_eq!(saver.get_position().await["status"], "closed");
    assert!(saver.user.list("/earn/positions?open=true").await.is_empty());
}

#[actix_web::test]
async fn only_the_rest_earns_after_a_partial_redemption() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.redeem(&id, Some("400")).await.expect_success();
    saver.advance_days(1).await;
    assert_eq!(saver.get_balance().await, ["9400.12", "0", "600"]);
}

#[actix_web::test]
async fn redeeming_first_accrues_the_missed_days() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.app.fakes.clock.advance(TimeDelta::days(3));
    assert_eq!(saver.redeem(&id, None).await.expect_success()["accrued"], "0.6");
}

#[actix_web::test]
async fn redemption_is_released_once_after_downtime() {
    let mut saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.redeem(&id, None).await.expect_success();
    saver.app.restart().await;
    saver.advance_days(9).await;
    saver.advance_days(1).await;
    assert_eq!(saver.get_balance().await, ["10000", "0", "0"]);
}

#[actix_web::test]
async fn redemption_is_pending_in_activity_until_released() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.redeem(&id, None).await.expect_success();
    assert_eq!(saver.user.list("/activity").await[0]["status"], "pending");
    saver.advance_days(1).await;
    let item = &saver.user.list("/activity").await[0];
    assert_eq!([&item["kind"], &item["status"]], ["earn_redeemed", "completed"]);
}

#[actix_web::test]
async fn repeated_request_redeems_once() {
    let saver = Saver::start_flexible().await;
    let path = format!("/earn/positions/{}/redeem", saver.subscribe("1000").await.expect_id());
    for _ in 0..2 {
        saver.user.post_with_key(&path, "key", json!({ "amount": "400" })).await.expect_success();
    }
    assert_eq!(saver.get_position().await["redeemingAmount"], "400");
}

#[actix_web::test]
async fn more_than_the_position_is_refused() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.redeem(&id, Some("1000.000001")).await.assert_error(422, "above_position_amount");
}

#[actix_web::test]
async fn redeemed_position_cannot_be_redeemed_again() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.redeem(&id, None).await.expect_success();
    saver.redeem(&id, None).await.assert_error(409, "position_redeemed");
}

#[actix_web::test]
async fn locked_position_is_refused_before_maturity() {
    let saver = Saver::start_locked().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.app.advance_time(TimeDelta::days(30) - TimeDelta::seconds(1)).await;
    saver.redeem(&id, None).await.assert_error(409, "position_locked");
}

#[actix_web::test]
async fn matured_position_is_returned_at_once() {
    let saver = Saver::start_locked().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.advance_days(30).await;
    assert_eq!(saver.redeem(&id, None).await.expect_success()["status"], "closed");
    assert_eq!(saver.get_balance().await, ["10006", "0", "0"]);
}

#[actix_web::test]
async fn part_of_a_locked_position_is_refused() {
    let saver = Saver::start_locked().await;
    let id = saver.subscribe("1000").await.expect_id();
    saver.advance_days(30).await;
    saver.redeem(&id, Some("500")).await.assert_error(422, "partial_redemption_refused");
}

#[actix_web::test]
async fn another_users_position_is_not_found() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    let other_user = saver.app.create_user(json!({})).await;
    other_user.post(&format!("/earn/positions/{id}/redeem"), json!({})).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn each_listed_position_sums_its_own_pending_redemptions() {
    let saver = Saver::start_flexible().await;
    let id = saver.subscribe("1000").await.expect_id();
    for amount in ["100", "200"] {
        saver.redeem(&id, Some(amount)).await.expect_success();
    }
    saver.subscribe("500").await.expect_success();

    let positions = saver.user.list("/earn/positions").await;

    assert_eq!(positions.iter().map(|position| &position["redeemingAmount"]).collect::<Vec<_>>(), ["0", "300"]);
}
