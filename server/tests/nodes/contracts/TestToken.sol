// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.0;

/// The part of ERC-20 that the EVM adapter uses. The tests install TestToken.hex, its runtime
/// code, at a catalogued address. It has no `receive`, so a plain payment to it reverts.
contract TestToken {
    mapping(address => uint256) public balanceOf;
    bool private isPaused;

    event Transfer(address indexed from, address indexed to, uint256 value);

    function mint(address to, uint256 value) external {
        balanceOf[to] += value;
        emit Transfer(address(0), to, value);
    }

    /// Makes `transfer` return false, as some tokens do instead of reverting.
    function pause() external {
        isPaused = true;
    }

    function transfer(address to, uint256 value) external returns (bool) {
        if (isPaused) return false;
        balanceOf[msg.sender] -= value;
        balanceOf[to] += value;
        emit Transfer(msg.sender, to, value);
        return true;
    }

    /// Pays `to` in native coins without a log, as a contract wallet does.
    function forward(address to) external payable {
        (bool hasSucceeded, ) = to.call{value: msg.value}("");
        require(hasSucceeded);
    }
}
