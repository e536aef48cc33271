export function feelCommitment() {}

export function feelSelection() {}
