package router_test

var calendarAccessCases = map[string]accessCase{}
