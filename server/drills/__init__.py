"""Fault drills against a stack of their own. Run: python -m drills"""
