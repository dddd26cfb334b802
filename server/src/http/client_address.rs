use std::net::{IpAddr, Ipv4Addr};

use actix_web::{HttpRequest, http::header::X_FORWARDED_FOR};

use crate::state::AppState;

/// The nearest address that is not a trusted proxy. Anything further left in `X-Forwarded-For` is the client's claim.
pub fn get_client_address(request: &HttpRequest) -> IpAddr {
    let trusted_proxies = &AppState::from_http_request(request).config.trusted_proxies;
    let peer_address = request.peer_addr().map_or(Ipv4Addr::UNSPECIFIED.into(), |address| address.ip().to_canonical());
    if !trusted_proxies.contains(&peer_address) {
        return peer_address;
    }
    let forwarded_addresses: Vec<&str> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .collect();
    forwarded_addresses
        .iter()
        .rev()
        .map_while(|text| text.trim().parse::<IpAddr>().ok())
        .map(|address| address.to_canonical())
        .find(|address| !trusted_proxies.contains(address))
        .unwrap_or(peer_address)
}
