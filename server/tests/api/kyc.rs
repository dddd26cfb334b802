use reqwest::{
    Method,
    multipart::{Form, Part},
};
use sterna_fakes::{draw_id_photo, draw_selfie};
use sterna_server::uploads::{MAX_IMAGE_BYTES, UPLOADS_DIRECTORY_NAME};

use crate::harness::*;

const ADULT_BIRTH_DATE: &str = "1990-04-12";

fn build_form(date_of_birth: &str, id_photo: Vec<u8>) -> Form {
    Form::new()
        .text("legalName", " Ayşe  Yılmaz ")
        .text("dateOfBirth", date_of_birth.to_owned())
        .part("idPhoto", Part::bytes(id_photo).file_name("id.jpg").mime_str("image/jpeg").unwrap())
        .part("selfie", Part::bytes(draw_selfie()).file_name("selfie.png"))
}

async fn send_form(client: &Client, form: Form) -> Response {
    Response::receive(client.build_request(Method::POST, "/kyc").multipart(form)).await
}

async fn submit_identity(client: &Client) -> Response {
    send_form(client, build_form(ADULT_BIRTH_DATE, draw_id_photo())).await
}

async fn create_user_with_status(app: &TestApp, kyc_status: &str) -> TestUser {
    app.create_user(json!({ "kycStatus": kyc_status })).await
}

/// A pending user, an admin, and the path of the user's submission.
async fn start_review(app: &TestApp) -> (TestUser, TestUser, String) {
    let user = create_user_with_status(app, "pending").await;
    let admin = app.create_admin().await;
    let path = format!("/admin/kyc/{}", admin.list("/admin/kyc").await[0]["id"].as_str().unwrap());
    (user, admin, path)
}

async fn list_logged_actions(app: &TestApp) -> Vec<String> {
    sqlx::query_scalar("SELECT action FROM staff_log").fetch_all(app.state.readers()).await.unwrap()
}

fn count_uploads(app: &TestApp) -> usize {
    std::fs::read_dir(app.state.config.data_directory.join(UPLOADS_DIRECTORY_NAME)).map_or(0, Iterator::count)
}

#[tokio::test]
async fn new_user_has_no_submission() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;

    let kyc = user.get("/kyc").await.expect_success();

    assert_eq!([&kyc["status"], &kyc["legalName"]], [&json!("none"), &Value::Null]);
}

#[tokio::test]
async fn submission_makes_the_user_pending() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;

    let kyc = submit_identity(&user).await.expect_success();

    assert_eq!([&kyc["status"], &kyc["legalName"], &kyc["dateOfBirth"]], ["pending", "Ayşe Yılmaz", ADULT_BIRTH_DATE]);
    assert_eq!(user.get("/me").await.body["kycStatus"], "pending");
}

#[tokio::test]
async fn anonymous_submission_is_refused() {
    let app = TestApp::start().await;

    send_form(&app.anonymous, Form::new().text("legalName", "Ada")).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn minor_is_refused() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;

    send_form(&user, build_form("2009-01-16", draw_id_photo())).await.assert_error(422, "too_young");

    assert_eq!(user.get("/kyc").await.body["status"], "none");
}

#[tokio::test]
async fn file_that_only_claims_to_be_a_jpeg_is_refused() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;

    let response = send_form(&user, build_form(ADULT_BIRTH_DATE, b"%PDF-1.7".to_vec())).await;

    response.assert_error(422, "image_unsupported");
}

#[tokio::test]
async fn photo_over_15_megabytes_is_refused() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;
    let mut photo = draw_id_photo();
    photo.resize(MAX_IMAGE_BYTES + 1, 0);

    send_form(&user, build_form(ADULT_BIRTH_DATE, photo)).await.assert_error(413, "image_too_large");
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;

    let response = send_form(&user, Form::new().text("legalName", "Ada")).await;

    response.assert_error(400, "invalid_request");
    assert_eq!(response.body["detail"], "missing field `dateOfBirth`");
}

#[tokio::test]
async fn json_body_is_refused() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "none").await;

    user.post("/kyc", json!({ "legalName": "Ada" })).await.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn refused_second_submission_leaves_no_file() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "pending").await;

    submit_identity(&user).await.assert_error(409, "kyc_already_pending");

    assert_eq!(count_uploads(&app), 2);
}

#[tokio::test]
async fn approved_user_cannot_replace_their_identity() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "approved").await;

    submit_identity(&user).await.assert_error(409, "kyc_already_approved");
}

#[tokio::test]
async fn resubmission_clears_the_rejection_reason() {
    let app = TestApp::start().await;
    let user = create_user_with_status(&app, "rejected").await;

    let kyc = submit_identity(&user).await.expect_success();

    assert_eq!([&kyc["status"], &kyc["rejectionReason"]], [&json!("pending"), &Value::Null]);
}

#[tokio::test]
async fn queue_pages_from_the_oldest_pending_submission() {
    let app = TestApp::start().await;
    create_user_with_status(&app, "rejected").await;
    let (first_user, admin, _) = start_review(&app).await;
    let second_user = create_user_with_status(&app, "pending").await;

    let first_page = admin.get("/admin/kyc?limit=1").await.expect_success();
    let second_page = admin.list(&format!("/admin/kyc?cursor={}", first_page["nextCursor"].as_str().unwrap())).await;

    assert_eq!(first_page["items"][0]["email"], first_user.account.email);
    assert_eq!(second_page[0]["email"], second_user.account.email);
}

#[tokio::test]
async fn queue_is_searched_by_email() {
    let app = TestApp::start().await;
    let (_, admin, _) = start_review(&app).await;
    app.create_user(json!({ "kycStatus": "pending", "email": "grace@example.com" })).await;

    let submissions = admin.list("/admin/kyc?search=GRACE").await;

    assert_eq!(submissions.iter().map(|item| &item["email"]).collect::<Vec<_>>(), ["grace@example.com"]);
}

#[tokio::test]
async fn name_search_ignores_case_beyond_ascii() {
    let app = TestApp::start().await;
    let (_, admin, _) = start_review(&app).await;
    submit_identity(&*create_user_with_status(&app, "none").await).await.expect_success();

    let submissions = admin.list("/admin/kyc?search=AYŞE YILMAZ").await;

    assert_eq!(submissions.iter().map(|item| &item["legalName"]).collect::<Vec<_>>(), ["Ayşe Yılmaz"]);
}

#[tokio::test]
async fn approval_reaches_the_user_live() {
    let app = TestApp::start().await;
    let (user, admin, path) = start_review(&app).await;
    let mut socket = user.open_socket().await;

    admin.post(&format!("{path}/approve"), json!({})).await.expect_success();

    assert_eq!(socket.wait_for_message("user").await["user"]["kycStatus"], "approved");
    assert_eq!(socket.wait_for_message("notification").await["notification"]["title"], "You’re verified");
}

#[tokio::test]
async fn rejection_tells_the_user_the_reason() {
    let app = TestApp::start().await;
    let (user, admin, path) = start_review(&app).await;

    admin.post(&format!("{path}/reject"), json!({ "reason": "The ID has expired." })).await.expect_success();

    let kyc = user.get("/kyc").await.expect_success();
    assert_eq!([&kyc["status"], &kyc["rejectionReason"]], ["rejected", "The ID has expired."]);
    assert!(app.list_mail(&user.account.email).await[0].text.contains("The ID has expired."));
}

#[tokio::test]
async fn rejection_needs_a_reason() {
    let app = TestApp::start().await;
    let (_, admin, path) = start_review(&app).await;

    admin.post(&format!("{path}/reject"), json!({ "reason": " " })).await.assert_error(422, "text_empty");
}

#[tokio::test]
async fn submission_is_decided_once() {
    let app = TestApp::start().await;
    let (_, admin, path) = start_review(&app).await;
    admin.post(&format!("{path}/approve"), json!({})).await.expect_success();

    let response = admin.post(&format!("{path}/reject"), json!({ "reason": "Blurry" })).await;

    response.assert_error(409, "kyc_already_reviewed");
    assert_eq!(list_logged_actions(&app).await, ["kyc.approve"]);
}

#[tokio::test]
async fn admin_cannot_approve_their_own_identity() {
    let app = TestApp::start().await;
    let admin = app.create_user(json!({ "role": "admin", "kycStatus": "pending" })).await;

    admin.post("/admin/kyc/1/approve", json!({})).await.assert_error(403, "kyc_own_submission");
}

#[tokio::test]
async fn photo_is_served_unchanged_and_uncached() {
    let app = TestApp::start().await;
    let (_, admin, path) = start_review(&app).await;

    let response = admin.build_request(Method::GET, &format!("{path}/photos/selfie")).send().await.unwrap();

    assert_eq!([&response.headers()["content-type"], &response.headers()["cache-control"]], ["image/png", "no-store"]);
    assert_eq!(response.bytes().await.unwrap(), draw_selfie());
}

#[tokio::test]
async fn viewing_a_photo_is_logged() {
    let app = TestApp::start().await;
    let (_, admin, path) = start_review(&app).await;

    admin.get(&format!("{path}/photos/idPhoto")).await.expect_success();

    assert_eq!(list_logged_actions(&app).await, ["kyc.view_photo"]);
}

#[tokio::test]
async fn users_and_agents_cannot_see_a_photo() {
    let app = TestApp::start().await;
    let (_, _, path) = start_review(&app).await;

    for role in ["user", "agent"] {
        let caller = app.create_user(json!({ "role": role })).await;
        caller.get(&format!("{path}/photos/idPhoto")).await.assert_error(403, "forbidden");
    }
}
