package router_test

var verseAccessCases = map[string]accessCase{}
