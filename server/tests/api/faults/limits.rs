//! The limits of docs/api.md on HTTP requests.

use std::time::Instant;

use futures_util::{StreamExt, stream};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use sterna_server::http::{RateLimit, RateLimits};

use crate::{
    harness::{Response, TestApp, json},
    nft::draw_image,
};

const KIB: usize = 1024;
const MIB: usize = 1024 * KIB;

async fn post_padded_quote(size: usize) -> Response {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "USD": "100" } })).await;
    let mut body = json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "10" }).to_string();
    body.push_str(&" ".repeat(size - body.len()));
    Response::receive(user.build_request(Method::POST, "/quotes").body(body)).await
}

async fn upload_chat_image(image: Vec<u8>) -> Response {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let form = Form::new().text("clientId", "1").text("language", "en").part("image", Part::bytes(image));
    Response::receive(user.build_request(Method::POST, "/support/messages").multipart(form)).await
}

fn draw_padded_image(size: usize) -> Vec<u8> {
    let mut image = draw_image(4, 4);
    image.resize(size, 0);
    image
}

/// A JPEG whose header claims this size.
fn build_jpeg(width: u16, height: u16) -> Vec<u8> {
    let mut output = std::io::Cursor::new(Vec::new());
    image::RgbImage::new(4, 4).write_to(&mut output, image::ImageFormat::Jpeg).unwrap();
    let mut bytes = output.into_inner();
    let frame_index = bytes.windows(2).position(|pair| pair == [0xFF, 0xC0]).unwrap();
    bytes[frame_index + 5..frame_index + 9].copy_from_slice(&[height.to_be_bytes(), width.to_be_bytes()].concat());
    bytes
}

#[actix_web::test]
async fn json_body_may_have_256_kib() {
    post_padded_quote(256 * KIB).await.expect_success();
    post_padded_quote(256 * KIB + 1).await.assert_error(413, "request_too_large");
}

#[actix_web::test]
async fn image_may_have_15_mb() {
    upload_chat_image(draw_padded_image(15 * MIB)).await.expect_success();
    upload_chat_image(draw_padded_image(15 * MIB + 1)).await.assert_error(413, "image_too_large");
}

#[actix_web::test]
async fn image_may_have_64_megapixels() {
    upload_chat_image(build_jpeg(8000, 8000)).await.expect_success();
    upload_chat_image(build_jpeg(8000, 8001)).await.assert_error(422, "image_dimensions_too_large");
}

#[actix_web::test]
async fn page_has_50_items_by_default_and_200_at_most() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    assert_eq!(admin.list("/admin/assets").await.len(), 50);
    assert_eq!(admin.list("/admin/assets?limit=200").await.len(), 200);
    admin.get("/admin/assets?limit=201").await.assert_error(400, "invalid_request");
}

#[test]
fn each_rate_limit_allows_its_documented_burst() {
    let limits = RateLimits::new(true);
    for (limit, burst, refills_per_second) in [
        (RateLimit::RequestPerAddress, 1000.0, 200.0),
        (RateLimit::StreamMessagePerAddress, 1000.0, 200.0),
        (RateLimit::SignUpPerAddress, 20.0, 20.0 / 3600.0),
        (RateLimit::SignInPerAddress, 30.0, 0.5),
        (RateLimit::RefreshPerAddress, 120.0, 2.0),
        (RateLimit::SignInPerAccount, 10.0, 1.0 / 60.0),
        (RateLimit::OrderPerUser, 500.0, 100.0),
        (RateLimit::QuotePerUser, 60.0, 1.0),
        (RateLimit::ChatMessagePerUser, 60.0, 1.0),
        (RateLimit::StatementPerUser, 6.0, 0.1),
        (RateLimit::SendPerUser, 60.0, 1.0 / 60.0),
        (RateLimit::AllowlistChangePerUser, 30.0, 30.0 / 3600.0),
        (RateLimit::CancelAllPerUser, 20.0, 5.0),
        (RateLimit::UploadPerUser, 60.0, 1.0 / 60.0),
        (RateLimit::CardFormPerUser, 20.0, 20.0 / 3600.0),
    ] {
        let started_at = Instant::now();
        let allowed_count = (0..10_000).take_while(|_| limits.check(limit, "key").is_ok()).count() as f64;
        let maximum = burst + 1.0 + started_at.elapsed().as_secs_f64() * refills_per_second;
        assert!((burst..=maximum).contains(&allowed_count), "{limit:?} allowed {allowed_count}");
    }
}

#[actix_web::test]
async fn route_answers_429_once_its_quota_is_used() {
    let quote = json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "10" });
    let order = json!({ "quoteId": "1" });
    let app = TestApp::start_with(|config, _| config.rate_limits = true).await;
    let user = app.create_user(json!({})).await;
    let (user_key, address_key) = (user.account.user_id.to_string(), "127.0.0.1".to_owned());
    for (method, path, body, limit, key) in [
        (Method::POST, "/quotes", quote, RateLimit::QuotePerUser, &user_key),
        (Method::POST, "/orders", order, RateLimit::OrderPerUser, &user_key),
        (Method::DELETE, "/orders/1", json!({}), RateLimit::OrderPerUser, &user_key),
        (Method::GET, "/activity/statement", json!({}), RateLimit::StatementPerUser, &user_key),
        (Method::POST, "/payment-methods/forms", json!({}), RateLimit::CardFormPerUser, &user_key),
        (Method::POST, "/auth/refresh", json!({ "refreshToken": "" }), RateLimit::RefreshPerAddress, &address_key),
        (Method::GET, "/config", json!({}), RateLimit::RequestPerAddress, &address_key),
    ] {
        // The quota refills in real time, so it is used up again before each of many concurrent requests.
        let send_request = async |_| {
            while app.state.rate_limits.check(limit, key.as_str()).is_ok() {}
            Response::receive(user.build_request(method.clone(), path).json(&body)).await
        };
        let mut responses = stream::iter(0..200).map(send_request).buffer_unordered(20);
        let refusal = loop {
            let response = responses.next().await.unwrap_or_else(|| panic!("{method} {path} has no rate limit"));
            if response.status == 429 {
                break response;
            }
        };
        assert!(refusal.body["detail"].as_str().unwrap().contains(&format!("{limit:?}")), "{refusal:?}");
        assert!(refusal.headers.contains_key("retry-after"));
    }
}
