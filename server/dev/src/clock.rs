//! `POST /dev/clock`. The clock's offset is stored, so that time does not run backwards after a restart.

use std::{fs, path::Path};

use actix_web::{post, web::Data};
use chrono::TimeDelta;
use serde::Deserialize;
use serde_json::{Value, json};
use sterna_fakes::{FakeClock, Fakes};
use sterna_server::{error::ApiResult, http::Json, jobs, state::AppState};

use crate::prices::Simulator;

const OFFSET_FILE_NAME: &str = "clock-offset-seconds";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockRequest {
    advance_seconds: u32,
}

pub fn restore_clock(data_directory: &Path) -> anyhow::Result<FakeClock> {
    let path = data_directory.join(OFFSET_FILE_NAME);
    let offset_seconds = if path.exists() { fs::read_to_string(path)?.parse()? } else { 0 };
    Ok(FakeClock::running(TimeDelta::seconds(offset_seconds)))
}

#[post("/clock")]
pub async fn advance_clock(
    state: AppState,
    fakes: Data<Fakes>,
    simulator: Data<Simulator>,
    Json(body): Json<ClockRequest>,
) -> ApiResult<Json<Value>> {
    fakes.clock.advance(TimeDelta::seconds(body.advance_seconds.into()));
    let offset_seconds = fakes.clock.get_offset().num_seconds();
    fs::write(state.config.data_directory.join(OFFSET_FILE_NAME), offset_seconds.to_string())?;
    simulator.republish_prices().await?;
    jobs::run_all_jobs(&state).await?;
    Ok(Json(json!({ "now": state.now() })))
}
