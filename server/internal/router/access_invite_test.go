package router_test

var inviteAccessCases = map[string]accessCase{}
