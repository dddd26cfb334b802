//! A Merkle sum tree: each node commits to the hashes and the sums of its children.

use sha2::{Digest, Sha256};

use crate::{error::ApiResult, id::Id, money::Amount, time::Timestamp};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Node {
    pub hash: [u8; 32],
    pub total: Amount,
}

impl Node {
    pub fn from_leaf(salt: &str, user_id: Id, symbol: &str, amount: Amount) -> Self {
        Self { hash: Sha256::digest(format!("leaf:{salt}:{user_id}:{symbol}:{}", amount.0)).into(), total: amount }
    }

    /// Both children's sums are hashed, not only their total, so that a sum cannot differ between two users' proofs.
    fn from_children(left: &Self, right: &Self) -> ApiResult<Self> {
        let text = format!("node:{}:{}:{}:{}", left.to_hex(), left.total.0, right.to_hex(), right.total.0);
        Ok(Self { hash: Sha256::digest(text).into(), total: left.total.checked_add(right.total)? })
    }

    pub fn to_hex(self) -> String {
        hex::encode(self.hash)
    }
}

/// Every level, from the leaves up to the root. The last node of an odd level moves up unchanged.
pub fn build_levels(leaves: Vec<Node>) -> ApiResult<Vec<Vec<Node>>> {
    let mut levels = vec![leaves];
    while let Some(level) = levels.last().filter(|level| level.len() > 1) {
        let parents = level.chunks(2).map(|pair| match pair {
            [left, right] => Node::from_children(left, right),
            _ => Ok(pair[0]),
        });
        levels.push(parents.collect::<ApiResult<_>>()?);
    }
    Ok(levels)
}

/// The level and index of each sibling on the way from a leaf to the root.
pub fn list_sibling_positions(leaf_index: i64, leaf_count: i64) -> Vec<(i64, i64)> {
    let mut positions = Vec::new();
    let (mut level, mut index, mut node_count) = (0, leaf_index, leaf_count);
    while node_count > 1 {
        let sibling_index = index ^ 1;
        if sibling_index < node_count {
            positions.push((level, sibling_index));
        }
        (level, index, node_count) = (level + 1, index / 2, (node_count + 1) / 2);
    }
    positions
}

/// Commits to the time and to each asset's symbol, decimals and tree root. `assets` is sorted by symbol.
pub fn compute_root_hash<'a>(taken_at: Timestamp, assets: impl Iterator<Item = (&'a str, u32, Node)>) -> String {
    let mut hasher = Sha256::new_with_prefix(format!("sterna-reserves-v1:{taken_at}"));
    for (symbol, decimals, root) in assets {
        hasher.update(format!("\n{symbol}:{decimals}:{}:{}", root.to_hex(), root.total.0));
    }
    hex::encode(hasher.finalize())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_leaf_reaches_the_root_through_its_siblings() {
        for leaf_count in 1..=17 {
            let leaves: Vec<_> =
                (1..=leaf_count).map(|id| Node::from_leaf("salt", Id(id), "BTC", Amount(id))).collect();
            let levels = build_levels(leaves.clone()).unwrap();
            for (leaf_index, leaf) in (0..).zip(leaves) {
                let root =
                    list_sibling_positions(leaf_index, leaf_count).into_iter().fold(leaf, |node, (level, index)| {
                        let sibling = levels[level as usize][index as usize];
                        let (left, right) = if index % 2 == 0 { (sibling, node) } else { (node, sibling) };
                        Node::from_children(&left, &right).unwrap()
                    });
                assert_eq!([root], levels.last().unwrap()[..], "leaf {leaf_index} of {leaf_count}");
            }
        }
    }
}
