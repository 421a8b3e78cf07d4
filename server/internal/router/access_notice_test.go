package router_test

var noticeAccessCases = map[string]accessCase{}
